import { ScrollView, StyleSheet } from 'react-native';
import { Modal, useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/theme.js';
import { useLocale } from '../hooks/useLocale.js';
import AppText from './AppText.js';
import Button from './Button.js';
import ButtonRow from './ButtonRow.js';
import Overlay from './Overlay.js';

/** A dialog with two answers. `onAnswer` gets true, false, or null if she closed it without one. */
export default function ConfirmDialog({ title, text, yes, no, destructive, onAnswer }) {
  const { t } = useLocale();
  const { colors } = useTheme();

  return (
    <Overlay label={title} onDismiss={() => onAnswer(null)}>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.close')}
        onDismiss={() => onAnswer(null)}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.card }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <AppText variant="heading" level={2}>
            {title}
          </AppText>
          {text && <AppText tone="muted">{text}</AppText>}
          <ButtonRow>
            <Button kind="tonal" label={no ?? t('common.cancel')} onPress={() => onAnswer(false)} />
            <Button tone={destructive ? 'rose' : 'primary'} label={yes} onPress={() => onAnswer(true)} />
          </ButtonRow>
        </ScrollView>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '90%', maxWidth: 380, maxHeight: '85%', borderRadius: RADIUS.card },
  content: { gap: 16, padding: 20 },
});
