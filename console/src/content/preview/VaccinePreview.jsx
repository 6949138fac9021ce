import { Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { getVaccineAge } from '../labels.js';
import PreviewCard from './PreviewCard.jsx';
import PreviewTitle from './PreviewTitle.jsx';

export default function VaccinePreview({ data, language }) {
  const translate = useTranslate();

  return (
    <>
      <Typography variant="body2" color="textSecondary">
        {getVaccineAge(translate, data)}
      </Typography>
      <PreviewTitle title={data.name[language]} summary={data.abbreviation[language]} />
      {['protection', 'aftercare'].map((name) => (
        <PreviewCard key={name} title={translate(`resources.vaccines.fields.${name}`)}>
          <Typography>{data[name][language]}</Typography>
        </PreviewCard>
      ))}
    </>
  );
}
