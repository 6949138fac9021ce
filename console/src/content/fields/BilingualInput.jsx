import { LANGUAGES } from '@botam/domain';
import { Stack } from '@mui/material';
import LanguageInput from './LanguageInput.jsx';

export default function BilingualInput({ name, label, definition }) {
  return (
    <Stack direction={{ xs: 'column', sm: 'row' }} spacing={2} sx={{ flexGrow: 1, minWidth: 0 }}>
      {LANGUAGES.map((language) => (
        <LanguageInput
          key={language}
          name={name}
          language={language}
          label={label}
          isMarkdown={definition?.type === 'markdown'}
        />
      ))}
    </Stack>
  );
}
