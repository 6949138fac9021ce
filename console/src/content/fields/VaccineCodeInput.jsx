import { MenuItem } from '@mui/material';
import { useLocaleState, useRecordContext, useTranslate } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { useApiQuery } from '../../api/useApiQuery.js';
import FormTextField from './FormTextField.jsx';

/** Selects the code of another vaccine dose. */
export default function VaccineCodeInput({ name, label, hint }) {
  const translate = useTranslate();
  const [language] = useLocaleState();
  const item = useRecordContext();
  const selectedCode = useWatch({ name });
  const items = useApiQuery('/console/vaccines').data?.items ?? [];
  const doses = items.filter(({ id, data }) => id !== item.id && data.code).map(({ data }) => data);
  const isSelectedUnlisted = selectedCode !== '' && !doses.some(({ code }) => code === selectedCode);

  return (
    <FormTextField select name={name} label={label} hint={hint}>
      <MenuItem value="">{translate('ra.message.no')}</MenuItem>
      {isSelectedUnlisted && <MenuItem value={selectedCode}>{selectedCode}</MenuItem>}
      {doses.map(({ code, abbreviation }) => (
        <MenuItem key={code} value={code}>{`${abbreviation[language]} (${code})`}</MenuItem>
      ))}
    </FormTextField>
  );
}
