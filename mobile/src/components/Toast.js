import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { GUTTER, RADIUS, MAX_FONT_SCALE } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useLocale } from '../hooks/useLocale.js';
import AppText from './AppText.js';
import Button from './Button.js';

export const UNDO_MS = 8000;
const getReadingTimeMs = (text) => 2000 + text.length * 60;

export default function Toast({ text, onUndo, bottomOffset, onGone }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  useAnnouncement(text);

  useEffect(() => {
    const timer = setTimeout(onGone, onUndo ? UNDO_MS : getReadingTimeMs(text));
    return () => clearTimeout(timer);
  }, [text, onUndo, onGone]);

  function handleUndo() {
    onGone();
    onUndo();
  }

  return (
    <KeyboardStickyView style={[styles.container, !onUndo && styles.untouchable, { bottom: bottomOffset }]}>
      <View role="status" style={[styles.toast, { backgroundColor: colors.toast }]}>
        <AppText tone="onToast" maxFontSizeMultiplier={MAX_FONT_SCALE.control} style={styles.text}>
          {text}
        </AppText>
        {onUndo && <Button kind="plain" tone="toastAction" label={t('common.undo')} onPress={handleUndo} />}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: GUTTER, right: GUTTER },
  untouchable: { pointerEvents: 'none' },
  toast: { flexDirection: 'row', alignItems: 'center', paddingRight: 4, borderRadius: RADIUS.control },
  text: { flex: 1, paddingHorizontal: 16, paddingVertical: 12 },
});
