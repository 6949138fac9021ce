import { Typography } from '@mui/material';
import { useTranslate } from 'react-admin';

export default function PreviewTitle({ title, summary }) {
  const translate = useTranslate();

  return (
    <div>
      <Typography variant="h2" component="p">
        {title || translate('content.untitled')}
      </Typography>
      <Typography color="textSecondary">{summary}</Typography>
    </div>
  );
}
