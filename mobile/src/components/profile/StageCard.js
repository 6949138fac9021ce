import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useStageWords } from '../../hooks/useStageWords.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Row from '../Row.js';

export default function StageCard({ stage }) {
  const { t, format } = useLocale();
  const { stageTitle } = useStageWords();
  const { navigate } = useNavigation();
  const { kind, dueDate, birthDate } = stage;
  const expecting = kind === 'pregnant' || kind === 'early';

  return (
    <Card rows>
      <View style={styles.summary}>
        <AppText variant="heading" level={2}>
          {stageTitle(stage) ?? t(kind === 'none' ? 'profile.noStage' : 'profile.stage')}
        </AppText>
        {expecting && <AppText tone="muted">{t('profile.dueOn', { date: format.date(dueDate) })}</AppText>}
        {kind === 'baby' && <AppText tone="muted">{t('profile.bornOn', { date: format.date(birthDate) })}</AppText>}
      </View>
      {kind === 'none' && <Button label={t('today.setStage')} style={styles.main} onPress={() => navigate('Stage')} />}
      {expecting && (
        <>
          <Button
            icon="baby-carriage"
            label={t('profile.enterBirth')}
            style={styles.main}
            onPress={() => navigate('Birth')}
          />
          <Row icon="calendar-edit" title={t('profile.correctDates')} onPress={() => navigate('DueDate')} />
        </>
      )}
      {kind === 'baby' && (
        <Row icon="calendar-edit" title={t('profile.correctDates')} onPress={() => navigate('Birth')} />
      )}
      {stage.pregnancy && (
        <Row
          icon="dots-horizontal"
          tone="muted"
          title={t('profile.otherChanges')}
          onPress={() => navigate('StageChanges')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 8 },
  main: { marginVertical: 8 },
});
