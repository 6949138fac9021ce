import { useLocale } from '../../hooks/useLocale.js';
import CamelCalf from '../art/CamelCalf.js';
import CallRows from '../CallRows.js';
import Card from '../Card.js';
import LibraryState from '../LibraryState.js';
import Placeholder from '../Placeholder.js';

export default function MissingCard() {
  const { t } = useLocale();

  return (
    <>
      <Card>
        <LibraryState kind="cards" title={t('today.noSignalTitle')} text={t('today.noSignalText')}>
          <Placeholder art={CamelCalf} title={t('today.noCardTitle')} text={t('today.noCardText')} />
        </LibraryState>
      </Card>
      <CallRows numbers={['103', '112']} />
    </>
  );
}
