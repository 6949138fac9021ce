import { Box } from '@mui/material';
import { useTranslate } from 'react-admin';
import Fieldset from '../fields/Fieldset.jsx';
import FormTextField from '../fields/FormTextField.jsx';
import { formatNumber } from '../labels.js';

function getRangeText(translate, { unit, step, min, max }) {
  const range = { min: formatNumber(min), max: formatNumber(max) };
  if (unit === 'fraction') return translate('ruleSets.ranges.fraction', range);
  return translate(step === 1 ? 'ruleSets.ranges.integer' : 'ruleSets.ranges.decimal', range);
}

export default function ParameterGroup({ name, label, definition }) {
  const translate = useTranslate();

  return (
    <Fieldset label={label}>
      <Box sx={{ display: 'grid', columnGap: 2, rowGap: 2.5, gridTemplateColumns: { sm: '1fr 1fr' } }}>
        {Object.entries(definition.fields).map(([parameterName, parameter]) => (
          <FormTextField
            key={parameterName}
            name={`${name}.${parameterName}`}
            label={translate(`ruleSets.parameters.${name}.${parameterName}`)}
            unit={translate(`ruleSets.units.${parameter.unit}`)}
            errorText={getRangeText(translate, parameter)}
            htmlInput={{ inputMode: 'decimal' }}
          />
        ))}
      </Box>
    </Fieldset>
  );
}
