import { buildCatchUpChanges } from '@botam/domain';
import { useLocale } from '../../hooks/useLocale.js';
import { useStage } from '../../hooks/useStage.js';
import { useStageWords } from '../../hooks/useStageWords.js';
import { useSaveMarks, useVaccineFormat } from '../../hooks/useVaccines.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ButtonRow from '../ButtonRow.js';
import Card from '../Card.js';

const listUnmarkedVisits = ({ visits }) =>
  visits.filter(({ doses }) => doses.some(({ status }) => status === 'unmarked'));

/** Offers "all given so far" for the past visits of `timeline` that precede its first mark. */
export default function CatchUpCard({ timeline, timelines }) {
  const { t } = useLocale();
  const { formatAge } = useVaccineFormat();
  const { babyName } = useStageWords();
  const stage = useStage();
  const saveMarks = useSaveMarks();

  const visits = listUnmarkedVisits(timeline);
  if (visits.length === 0) return null;

  const isSharedBySiblings =
    timelines.length > 1 && timelines.every((sibling) => listUnmarkedVisits(sibling).length === visits.length);
  const markOneBaby = () => saveMarks(buildCatchUpChanges(timeline));
  const markAllBabies = () => saveMarks(timelines.flatMap(buildCatchUpChanges));

  return (
    <Card title={t('vaccines.catchUp.title')}>
      <AppText tone="muted">
        {t('vaccines.catchUp.text', { visits: visits.map(formatAge).join(', ').toLowerCase() })}
      </AppText>
      {isSharedBySiblings ? (
        <ButtonRow>
          <Button kind="tonal" tone="green" label={t('vaccines.catchUp.confirmAll')} onPress={markAllBabies} />
          <Button
            kind="plain"
            tone="green"
            label={t('vaccines.catchUp.confirmOne', { name: babyName(timeline.baby, stage) })}
            onPress={markOneBaby}
          />
        </ButtonRow>
      ) : (
        <Button kind="tonal" tone="green" label={t('vaccines.catchUp.confirm')} onPress={markOneBaby} />
      )}
    </Card>
  );
}
