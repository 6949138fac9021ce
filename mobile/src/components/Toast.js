import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import AppText from './AppText.js';
import Button from './Button.js';

export const UNDO_MS = 8000;
const readingMs = (text) => 2000 + text.length * 60;
// The height of the tab bar plus a screen's footer, so that Undo never covers the footer's button.
const BOTTOM_OFFSET = 152;

export default function Toast({ text, onUndo, onGone }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(text);

  useEffect(() => {
    const timer = setTimeout(onGone, onUndo ? UNDO_MS : readingMs(text));
    return () => clearTimeout(timer);
  }, [text, onUndo, onGone]);

  function undo() {
    onGone();
    onUndo();
  }

  return (
    <KeyboardStickyView
      style={[styles.container, !onUndo && styles.untouchable, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <View role="status" style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
        <AppText tone="inverseOnSurface" style={styles.text}>
          {text}
        </AppText>
        {onUndo && <Button kind="plain" tone="inversePrimary" label={t('common.undo')} onPress={undo} />}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: GUTTER, right: GUTTER },
  untouchable: { pointerEvents: 'none' },
  toast: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control },
  text: { flex: 1, paddingHorizontal: 16, paddingVertical: 12 },
});
