import { LANGUAGES } from '@botam/domain';
import { ToggleButton, ToggleButtonGroup } from '@mui/material';
import { LANGUAGE_NAMES } from '../i18n/languages.js';

export default function LanguageToggle({ label, value, onChange }) {
  return (
    <ToggleButtonGroup exclusive size="small" color="primary" aria-label={label} value={value}>
      {LANGUAGES.map((language) => (
        <ToggleButton key={language} value={language} lang={language} onClick={() => onChange(language)}>
          {LANGUAGE_NAMES[language]}
        </ToggleButton>
      ))}
    </ToggleButtonGroup>
  );
}
