import { isFollowingWeeks, isWeekWithin } from '@botam/domain';
import { useLibrary } from '../../hooks/useLibrary.js';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Markdown from '../Markdown.js';
import Note from '../Note.js';

/** The notes under a timeline: an early birth, the editors' notes for the current week, and the source. */
export default function ScheduleNotes({ stage }) {
  const { t, language } = useLocale();
  const articles = useLibrary('articles').filter(
    (article) => article.section === 'vaccine_note' && isFollowingWeeks(stage) && isWeekWithin(stage.weekKey, article),
  );

  return (
    <>
      {stage.bornEarly && <Note text={t('vaccines.bornEarlyNote')} />}
      {articles.map(({ id, title, body }) => (
        <Card key={id} title={title[language]}>
          <Markdown text={body[language]} />
        </Card>
      ))}
      <AppText variant="caption" tone="muted" centered>
        {t('vaccines.source')}
      </AppText>
    </>
  );
}
