import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useVaccineFormat } from '../../hooks/useVaccines.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Note from '../Note.js';
import Tag from '../Tag.js';
import { getStatusAppearance } from './statusAppearance.js';

const TEXT_FIELDS = ['protection', 'aftercare'];

/** Shows a button that opens the mark form when `onMark` is given. */
export default function DoseCard({ dose, onMark }) {
  const { t, language } = useLocale();
  const { formatStatus } = useVaccineFormat();
  const { vaccine } = dose;
  const name = dose.name[language];
  const markLabel = t(dose.isMarked ? 'vaccines.editMark' : 'vaccines.markDose');

  return (
    <Card title={name} subtitle={dose.abbreviation[language]}>
      <Tag {...getStatusAppearance(dose)} text={formatStatus(dose)} />
      {dose.hasDateConflict && <Note text={t('vaccines.dateConflictNote')} />}
      {dose.isShifted && <Note text={t(dose.isTentative ? 'vaccines.previousPendingNote' : 'vaccines.shiftedNote')} />}
      {(!vaccine || vaccine.retired) && <Note text={t('vaccines.retiredNote')} />}
      {vaccine &&
        TEXT_FIELDS.map((field) => (
          <View key={field}>
            <AppText variant="strong" level={3}>
              {t(`vaccines.${field}`)}
            </AppText>
            <AppText>{vaccine[field][language]}</AppText>
          </View>
        ))}
      {onMark && <Button kind="tonal" label={markLabel} spokenLabel={`${markLabel}: ${name}`} onPress={onMark} />}
    </Card>
  );
}
