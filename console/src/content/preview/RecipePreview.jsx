import VerifiedIcon from '@mui/icons-material/VerifiedRounded';
import { Stack, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import Tag from '../../components/Tag.jsx';
import { formatFieldValue } from '../labels.js';
import { formatSignOff } from '../recipes/formatSignOff.js';
import IconRow from './IconRow.jsx';
import Markdown from './Markdown.jsx';
import PreviewCard from './PreviewCard.jsx';
import PreviewTitle from './PreviewTitle.jsx';

const BULLET = (
  <Typography aria-hidden color="secondary">
    •
  </Typography>
);

export default function RecipePreview({ data, language }) {
  const translate = useTranslate();
  const allergens = formatFieldValue(translate, 'recipes', 'allergens', data.allergens);

  return (
    <>
      <PreviewTitle title={data.title[language]} />
      <PreviewCard>
        <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap' }}>
          {data.minAgeMonths !== null && (
            <Tag color="success" label={translate('preview.fromAge', { months: data.minAgeMonths })} />
          )}
          {data.minutes !== null && <Tag label={translate('preview.minutes', { minutes: data.minutes })} />}
          {data.texture && <Tag label={translate(`options.texture.${data.texture}`)} />}
        </Stack>
        <Typography>{translate(allergens ? 'preview.allergens' : 'preview.noAllergens', { allergens })}</Typography>
      </PreviewCard>
      <PreviewCard title={translate('resources.recipes.fields.ingredients')}>
        {data.ingredients.map((ingredient, index) => (
          <IconRow key={index} icon={BULLET} text={ingredient[language]} />
        ))}
      </PreviewCard>
      <PreviewCard title={translate('resources.recipes.fields.steps')}>
        <Markdown text={data.steps[language]} />
      </PreviewCard>
      {data.signOff && (
        <PreviewCard>
          <IconRow icon={<VerifiedIcon color="primary" />} text={formatSignOff(translate, language, data.signOff)} />
        </PreviewCard>
      )}
    </>
  );
}
