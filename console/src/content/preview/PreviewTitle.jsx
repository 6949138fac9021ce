import { Typography } from '@mui/material';
import { useResourceContext, useTranslate } from 'react-admin';
import { getItemTitle } from '../labels.js';

export default function PreviewTitle({ data, language, summary }) {
  const title = getItemTitle(useTranslate(), language, useResourceContext(), data);

  return (
    <div>
      <Typography variant="h2" component="p">
        {title}
      </Typography>
      <Typography color="textSecondary">{summary}</Typography>
    </div>
  );
}
