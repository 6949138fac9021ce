import { useLocale } from '../hooks/useLocale.js';
import { useOpenLink } from '../hooks/useOpenLink.js';
import Card from './Card.js';
import Row from './Row.js';

/** Tap-to-call emergency numbers. They are part of the app, so they are there with no signal and no library. */
export default function CallRows({ numbers }) {
  const { t } = useLocale();
  const openLink = useOpenLink();

  return (
    <Card rows>
      {numbers.map((number) => (
        <Row
          key={number}
          icon="phone"
          tone="rose"
          title={number}
          subtitle={t(`emergency.${number}`)}
          label={t('common.callNumber', { number, service: t(`emergency.${number}`) })}
          onPress={() => openLink(`tel:${number}`)}
        />
      ))}
    </Card>
  );
}
