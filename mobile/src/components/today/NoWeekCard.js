import { pregnancyStage } from '@botam/domain';
import { useNavigation } from '@react-navigation/native';
import { useDevice } from '../../hooks/useAccount.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useToday } from '../../hooks/useToday.js';
import CamelCalf from '../art/CamelCalf.js';
import FirstSteps from '../art/FirstSteps.js';
import Steppe from '../art/Steppe.js';
import Card from '../Card.js';
import Placeholder from '../Placeholder.js';
import Week30Message from '../stage/Week30Message.js';

/** What Today says when no week is current: before the journey, after it, or when it has stopped. */
export default function NoWeekCard({ stage }) {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const today = useToday();
  const awaited = useDevice(({ awaitedDueDate }) => awaitedDueDate);

  const { kind, dueDate } = stage.kind === 'none' && awaited ? pregnancyStage(awaited, today) : stage;
  const words = (name) => ({ title: t(`today.${name}Title`), text: t(`today.${name}Text`) });
  const leadingTo = (screen, label) => ({ label: t(label), onPress: () => navigate(screen) });
  const placeholder = {
    none: { art: CamelCalf, ...words('noStage'), action: leadingTo('Stage', 'today.setStage') },
    pregnant: { art: Steppe, ...words('outdated'), action: leadingTo('Profile', 'today.update') },
    baby: { art: FirstSteps, ...words('complete') },
    ended: { art: Steppe, ...words('quiet') },
  }[stage.kind];

  return <Card>{kind === 'early' ? <Week30Message dueDate={dueDate} /> : <Placeholder {...placeholder} />}</Card>;
}
