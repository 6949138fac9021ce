import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useVaccineFormat } from '../../hooks/useVaccines.js';
import AppText from '../AppText.js';

/** Lists `doses` under a VisitRow. A dose whose date differs from `visitDate` shows its own status. */
export default function DoseNames({ doses, visitDate }) {
  const { language } = useLocale();
  const { formatStatus } = useVaccineFormat();
  const isLargeText = useLargeText();

  return doses.map((dose) => (
    <View key={dose.id} style={[styles.dose, !isLargeText && styles.indented]}>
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
  dose: { paddingBottom: 4 },
  // Aligned with the title of the Row above.
  indented: { paddingLeft: 52 },
});
