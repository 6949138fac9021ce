import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';

/** `date` is 'YYYY-MM-DD', or 'YYYY-MM' for news that is known only to the month. */
export default function ArticleDate({ date }) {
  const { format } = useLocale();
  const hasDay = date.length > 'YYYY-MM'.length;

  return (
    <AppText variant="label" tone="green">
      {hasDay ? format.fullDate(date) : format.month(date)}
    </AppText>
  );
}
