import UncheckedIcon from '@mui/icons-material/RadioButtonUncheckedRounded';
import IconRow from './IconRow.jsx';
import PreviewCard from './PreviewCard.jsx';
import PreviewTitle from './PreviewTitle.jsx';

export default function ChecklistPreview({ data, language }) {
  return (
    <>
      <PreviewTitle title={data.title[language]} summary={data.summary[language]} />
      <PreviewCard>
        {data.items.map((item, index) => (
          <IconRow key={index} icon={<UncheckedIcon color="success" />} text={item[language]} />
        ))}
      </PreviewCard>
    </>
  );
}
