import { JOURNEY_DAYS } from '@botam/domain';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import ProgressBar from '../ProgressBar.js';

export default function JourneyBar({ stage: { kind, journeyDay, daysToGo } }) {
  const { t, format } = useLocale();

  return (
    <View style={styles.journey}>
      <ProgressBar share={journeyDay / JOURNEY_DAYS} />
      <View style={styles.words}>
        <AppText variant="caption" tone="muted">
          {t('today.journeyDay', { day: journeyDay })}
        </AppText>
        {kind === 'pregnant' && (
          <AppText variant="caption" tone="muted">
            {daysToGo > 0 ? t('today.daysToGo', { span: format.span({ days: daysToGo }) }) : t('today.anyDay')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  journey: { gap: 4 },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
