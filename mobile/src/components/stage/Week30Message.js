import { week30Date } from '@botam/domain';
import { useLocale } from '../../hooks/useLocale.js';
import Cradle from '../art/Cradle.js';
import Placeholder from '../Placeholder.js';

export default function Week30Message({ dueDate, headingLevel }) {
  const { t, format } = useLocale();
  return (
    <Placeholder
      art={Cradle}
      headingLevel={headingLevel}
      title={t('tooEarly.title')}
      text={t('tooEarly.text', { date: format.date(week30Date(dueDate)) })}
    />
  );
}
