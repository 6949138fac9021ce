import AddIcon from '@mui/icons-material/AddRounded';
import MoveUpIcon from '@mui/icons-material/ArrowUpwardRounded';
import RemoveIcon from '@mui/icons-material/CloseRounded';
import UndoIcon from '@mui/icons-material/UndoRounded';
import { Button, FormHelperText, IconButton, Stack } from '@mui/material';
import { useState } from 'react';
import { useTranslate } from 'react-admin';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import BilingualInput from './BilingualInput.jsx';
import Fieldset from './Fieldset.jsx';

export default function ListInput({ name, label }) {
  const translate = useTranslate();
  const { getValues } = useFormContext();
  const { fields: rows, append, insert, move, remove } = useFieldArray({ name });
  const [removedRow, setRemovedRow] = useState(null);
  const error = useFormState({ name }).errors[name];
  const errorCode = error?.message ?? error?.root?.message;

  function handleRemove(index) {
    setRemovedRow({ index, value: getValues(`${name}.${index}`) });
    remove(index);
  }

  function handleUndo() {
    insert(removedRow.index, removedRow.value);
    setRemovedRow(null);
  }

  return (
    <Fieldset label={label}>
      <Stack spacing={2}>
        {rows.map((row, index) => {
          const number = index + 1;
          return (
            <Stack key={row.id} direction="row" sx={{ alignItems: 'flex-start' }}>
              <BilingualInput name={`${name}.${index}`} label={translate('listInput.row', { number })} />
              <IconButton
                title={translate('listInput.moveUp', { number })}
                disabled={index === 0}
                onClick={() => move(index, index - 1)}
              >
                <MoveUpIcon />
              </IconButton>
              <IconButton edge="end" title={translate('listInput.remove', { number })} onClick={() => handleRemove(index)}>
                <RemoveIcon />
              </IconButton>
            </Stack>
          );
        })}
        <Stack direction="row" spacing={1}>
          <Button startIcon={<AddIcon />} onClick={() => append({ kk: '', ru: '' })}>
            {translate('listInput.add')}
          </Button>
          {removedRow && (
            <Button startIcon={<UndoIcon />} onClick={handleUndo}>
              {translate('listInput.undoRemove')}
            </Button>
          )}
        </Stack>
      </Stack>
      {errorCode && <FormHelperText error>{translate(`listInput.errors.${errorCode}`)}</FormHelperText>}
    </Fieldset>
  );
}
