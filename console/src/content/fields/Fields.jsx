import { CONTENT_FIELDS } from '@botam/domain';
import { Box, Card } from '@mui/material';
import { memo } from 'react';
import { useResourceContext, useTranslate } from 'react-admin';
import ParameterGroup from '../ruleSets/ParameterGroup.jsx';
import BilingualInput from './BilingualInput.jsx';
import BooleanInput from './BooleanInput.jsx';
import ChoiceInput from './ChoiceInput.jsx';
import ChoicesInput from './ChoicesInput.jsx';
import FormTextField from './FormTextField.jsx';
import ListInput from './ListInput.jsx';
import VaccineCodeInput from './VaccineCodeInput.jsx';

function SingleLineInput({ definition, ...props }) {
  return <FormTextField {...props} htmlInput={{ inputMode: definition.type === 'number' ? 'decimal' : 'text' }} />;
}

const HALF_WIDTH = '1 1 max(40%, 200px)';
const FULL_WIDTH = '1 1 100%';

const INPUTS = {
  bilingual: { Input: BilingualInput, flex: FULL_WIDTH },
  markdown: { Input: BilingualInput, flex: FULL_WIDTH },
  list: { Input: ListInput, flex: FULL_WIDTH },
  choices: { Input: ChoicesInput, flex: FULL_WIDTH },
  boolean: { Input: BooleanInput, flex: FULL_WIDTH },
  group: { Input: ParameterGroup, flex: FULL_WIDTH },
  choice: { Input: ChoiceInput, flex: HALF_WIDTH },
  vaccineCode: { Input: VaccineCodeInput, flex: HALF_WIDTH },
  text: { Input: SingleLineInput, flex: HALF_WIDTH },
  version: { Input: SingleLineInput, flex: HALF_WIDTH },
  number: { Input: SingleLineInput, flex: HALF_WIDTH },
  date: { Input: SingleLineInput, flex: HALF_WIDTH },
};

/** Renders an input for each entry of the kind's CONTENT_FIELDS. */
function Fields() {
  const kind = useResourceContext();
  const translate = useTranslate();

  return (
    <Card sx={{ p: 2.5, pt: 3, display: 'flex', flexWrap: 'wrap', columnGap: 2, rowGap: 3 }}>
      {Object.entries(CONTENT_FIELDS[kind]).map(([name, definition]) => {
        const { Input, flex } = INPUTS[definition.type];
        return (
          <Box key={name} sx={{ flex, minWidth: 0 }}>
            <Input
              name={name}
              definition={definition}
              label={translate(`resources.${kind}.fields.${name}`)}
              hint={translate(`resources.${kind}.hints.${name}`, { _: '' })}
            />
          </Box>
        );
      })}
    </Card>
  );
}

export default memo(Fields);
