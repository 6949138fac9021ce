import { useLocaleState, useTranslate } from 'react-admin';
import LanguageToggle from '../components/LanguageToggle.jsx';

export default function LanguageSwitch() {
  const translate = useTranslate();
  const [language, setLanguage] = useLocaleState();

  return <LanguageToggle label={translate('app.language')} value={language} onChange={setLanguage} />;
}
