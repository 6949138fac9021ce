import { StyleSheet, View } from 'react-native';
import { useDevice } from '../hooks/useAccount.js';
import { useLocale } from '../hooks/useLocale.js';
import AppText from './AppText.js';
import ProgressBar from './ProgressBar.js';
import Screen from './Screen.js';

const STEPS = 4;

/** A screen that asks one question. During onboarding it shows which `step` that is. */
export default function StepScreen({ step, title, lead, footer, children }) {
  const { t } = useLocale();
  const onboarded = useDevice((device) => device.onboarded);

  return (
    <Screen footer={footer}>
      {step && !onboarded && (
        <View style={styles.progress}>
          <ProgressBar share={step / STEPS} />
          <AppText variant="caption" tone="muted">
            {t('onboarding.step', { step, steps: STEPS })}
          </AppText>
        </View>
      )}
      {title && (
        <AppText variant="title" level={1}>
          {title}
        </AppText>
      )}
      {lead && <AppText tone="muted">{lead}</AppText>}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 4 },
});
