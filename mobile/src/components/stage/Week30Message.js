import { week30Date } from '@botam/domain';
import { useLocale } from '../../hooks/useLocale.js';
import Cradle from '../art/Cradle.js';
import Placeholder from '../Placeholder.js';

export default function Week30Message({ dueDate }) {
  const { t, format } = useLocale();
  return (
    <Placeholder
      art={Cradle}
      title={t('tooEarly.title')}
      text={t('tooEarly.text', { date: format.date(week30Date(dueDate)) })}
    />
  );
}
