import { Stack, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import Tag from '../../components/Tag.jsx';
import PreviewCard from './PreviewCard.jsx';
import PreviewTitle from './PreviewTitle.jsx';

export default function NamePreview({ data, language }) {
  const translate = useTranslate();

  return (
    <>
      <PreviewTitle title={data.name[language]} />
      <PreviewCard>
        <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap' }}>
          {data.sex && <Tag color="secondary" label={translate(`options.sex.${data.sex}`)} />}
          {data.origin && <Tag label={translate(`options.origin.${data.origin}`)} />}
        </Stack>
        <Typography>{data.meaning[language]}</Typography>
      </PreviewCard>
    </>
  );
}
