import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useVaccineFormat } from '../../hooks/useVaccines.js';
import AppText from '../AppText.js';

/** Lists `doses` under a VisitRow. A dose whose date differs from `visitDate` shows its own status. */
export default function DoseNames({ doses, visitDate }) {
  const { language } = useLocale();
  const { formatStatus } = useVaccineFormat();

  return doses.map((dose) => (
    <View key={dose.id} style={styles.dose}>
      <AppText>{dose.name[language]}</AppText>
      {dose.date !== visitDate && (
        <AppText variant="caption" tone="amber">
          {formatStatus(dose)}
        </AppText>
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  // Aligned with the title of the Row above.
  dose: { paddingLeft: 52, paddingBottom: 4 },
});
