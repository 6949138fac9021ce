import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../constants/theme.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useActionDone, useWeek } from '../../hooks/useWeek.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Touchable from '../Touchable.js';

/** A week's action with its tick. `quiet` is for last week's, which must not compete with this week's. */
export default function ActionTick({ week, quiet, onPress }) {
  const { t, language } = useLocale();
  const { colors } = useTheme();
  const { card } = useWeek(week);
  const [isDone, setIsDone] = useActionDone(week);
  if (!card) return null;

  const title = t(quiet ? 'today.lastAction' : 'today.action');
  const label = `${title}: ${card.action[language]}`;
  const caption = quiet ? label : title;
  const tone = quiet && !isDone ? 'muted' : 'green';

  function toggle() {
    if (!isDone) notificationAsync(NotificationFeedbackType.Success);
    onPress?.();
    setIsDone(!isDone);
  }

  return (
    <Touchable
      role="checkbox"
      label={label}
      checked={isDone}
      onPress={toggle}
      style={[styles.tick, !quiet && { paddingVertical: 12, backgroundColor: colors.greenTint }]}
    >
      <View style={styles.words}>
        <AppText variant="caption" tone={tone}>
          {isDone ? `${caption} · ${t('today.actionDone')}` : caption}
        </AppText>
        {!quiet && <AppText variant="strong">{card.action[language]}</AppText>}
      </View>
      <Icon name={isDone ? 'check-circle' : 'circle-outline'} size={32} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tick: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1 },
});
