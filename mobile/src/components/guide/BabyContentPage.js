import { useStage } from '../../hooks/useStage.js';
import Screen from '../Screen.js';
import UnavailablePage from '../UnavailablePage.js';

/** A Screen that is hidden after an ended pregnancy, title included, even if it is open or deep-linked. */
export default function BabyContentPage(props) {
  return useStage().kind === 'ended' ? <UnavailablePage /> : <Screen {...props} />;
}
