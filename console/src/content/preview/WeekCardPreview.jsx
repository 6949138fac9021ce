import BabyIcon from '@mui/icons-material/ChildCareRounded';
import HeartIcon from '@mui/icons-material/FavoriteRounded';
import UncheckedIcon from '@mui/icons-material/RadioButtonUncheckedRounded';
import { Box, Card, Stack, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { getItemTitle } from '../labels.js';
import Markdown from './Markdown.jsx';
import PreviewCard from './PreviewCard.jsx';
import PreviewTitle from './PreviewTitle.jsx';

export default function WeekCardPreview({ data, language }) {
  const translate = useTranslate();

  return (
    <>
      <PreviewTitle title={getItemTitle(translate, language, 'cards', data)} />
      <Card sx={{ p: 1 }}>
        <Stack direction="row" spacing={1} sx={{ p: 1.5, alignItems: 'center', borderRadius: 1, bgcolor: 'success.tint' }}>
          <Box sx={{ flexGrow: 1 }}>
            <Typography variant="body2" color="success">
              {translate('resources.cards.fields.action')}
            </Typography>
            <Typography sx={{ fontWeight: 700 }}>{data.action[language]}</Typography>
          </Box>
          <UncheckedIcon color="success" fontSize="large" />
        </Stack>
      </Card>
      <PreviewCard title={translate('preview.you')} icon={HeartIcon} color="secondary">
        <Markdown text={data.mother[language]} />
      </PreviewCard>
      <PreviewCard title={translate('preview.baby')} icon={BabyIcon}>
        <Markdown text={data.baby[language]} />
      </PreviewCard>
      <PreviewCard>
        <Typography variant="body2" color="textSecondary">
          {translate('resources.cards.fields.word')}
        </Typography>
        <Typography variant="h3" component="p">
          {[data.word.kk, data.word.ru].filter(Boolean).join(' · ')}
        </Typography>
        <Typography color="textSecondary">{data.wordNote[language]}</Typography>
      </PreviewCard>
    </>
  );
}
