import { patchRecord, removeRecord, undoBirth, undoEnding } from '@botam/domain';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange, useRecords } from '../../hooks/useRecords.js';
import { useStage } from '../../hooks/useStage.js';
import { useStageWords } from '../../hooks/useStageWords.js';

/** The quiet entries. No reason is asked for, and nothing follows up. */
export default function StageChangesScreen({ navigation }) {
  const { t } = useLocale();
  const { confirm } = useFeedback();
  const { babyName } = useStageWords();
  const stage = useStage();
  const allBabies = useRecords('babies');
  const hasEarlier = Object.keys(useRecords('pregnancies')).length > 1;
  const change = useChange();
  const { kind, pregnancy, babies, hiddenBabies } = stage;

  /** With `yes`, she is asked first. */
  function entry(name, changes, { baby, yes } = {}) {
    const title = t(`stageChanges.${name}`, { name: baby && babyName(baby, stage) });
    async function apply() {
      if (yes && !(await confirm({ title, text: t(`stageChanges.${name}Text`), yes: t(`stageChanges.${yes}`) })))
        return;
      if (await change(changes)) navigation.goBack();
    }
    return <Row key={baby?.id} title={title} onPress={apply} />;
  }

  const setHidden = (baby, hidden) => patchRecord('babies', baby.id, { hidden });
  const expecting = kind === 'pregnant' || kind === 'early';

  return (
    <Screen title={t('profile.otherChanges')}>
      <AppText tone="muted">{t('stageChanges.lead')}</AppText>
      <Card rows>
        {expecting && entry('end', patchRecord('pregnancies', pregnancy.id, { status: 'ended' }), { yes: 'hide' })}
        {pregnancy?.status === 'ended' && entry('undoEnd', undoEnding(pregnancy, allBabies))}
        {babies.map((baby) => entry('putAway', setHidden(baby, true), { baby, yes: 'hide' }))}
        {hiddenBabies.map((baby) => entry('bringBack', setHidden(baby, false), { baby }))}
        {kind === 'baby' && pregnancy.dueDate && entry('undoBirth', undoBirth(stage), { yes: 'goBack' })}
        {!expecting && <Row title={t('stageChanges.startNew')} onPress={() => navigation.navigate('Stage')} />}
        {hasEarlier && entry('undoStart', removeRecord('pregnancies', pregnancy.id), { yes: 'goBack' })}
      </Card>
    </Screen>
  );
}
