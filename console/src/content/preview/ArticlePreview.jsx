import { toTypedDate } from '@botam/domain';
import { Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import Markdown from './Markdown.jsx';
import PreviewCard from './PreviewCard.jsx';
import PreviewTitle from './PreviewTitle.jsx';

export default function ArticlePreview({ data, language }) {
  const translate = useTranslate();
  const section = data.section && translate(`options.section.${data.section}`);
  const date = data.date && toTypedDate(data.date);

  return (
    <>
      <Typography variant="body2" color="textSecondary">
        {[section, date].filter(Boolean).join(' · ')}
      </Typography>
      <PreviewTitle title={data.title[language]} summary={data.summary[language]} />
      <PreviewCard>
        <Markdown text={data.body[language]} />
      </PreviewCard>
    </>
  );
}
