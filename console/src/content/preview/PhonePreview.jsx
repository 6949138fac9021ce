import { Stack, Typography } from '@mui/material';
import { memo, useMemo } from 'react';
import { I18nContext, useResourceContext, useTranslate } from 'react-admin';
import LanguageToggle from '../../components/LanguageToggle.jsx';
import { createI18nProvider } from '../../i18n/createI18nProvider.js';
import ArticlePreview from './ArticlePreview.jsx';
import ChecklistPreview from './ChecklistPreview.jsx';
import NamePreview from './NamePreview.jsx';
import RecipePreview from './RecipePreview.jsx';
import VaccinePreview from './VaccinePreview.jsx';
import WeekCardPreview from './WeekCardPreview.jsx';

const PREVIEWS = {
  cards: WeekCardPreview,
  recipes: RecipePreview,
  articles: ArticlePreview,
  names: NamePreview,
  'checklist-templates': ChecklistPreview,
  vaccines: VaccinePreview,
};

/** Renders a draft on a 360-point screen, in a language that is independent of the console's. */
function PhonePreview({ data, language, onLanguageChange }) {
  const Preview = PREVIEWS[useResourceContext()];
  const translate = useTranslate();
  const i18nProvider = useMemo(() => createI18nProvider(language), [language]);

  return (
    <Stack spacing={1.5} sx={{ maxWidth: 372, mx: 'auto' }}>
      <Stack direction="row" sx={{ alignItems: 'center', justifyContent: 'space-between' }}>
        <Typography variant="h3" component="h2">
          {translate('preview.title')}
        </Typography>
        <LanguageToggle label={translate('preview.language')} value={language} onChange={onLanguageChange} />
      </Stack>
      <Stack component="section" aria-label={translate('preview.title')} tabIndex={0} sx={styles.phone}>
        <Stack spacing={1.5} lang={language}>
          <I18nContext.Provider value={i18nProvider}>
            <Preview data={data} language={language} />
          </I18nContext.Provider>
        </Stack>
      </Stack>
    </Stack>
  );
}

export default memo(PhonePreview);

const styles = {
  phone: {
    height: 'min(760px, 100vh - 150px)',
    px: 2,
    py: 3,
    overflowY: 'auto',
    overflowWrap: 'anywhere',
    scrollbarWidth: 'none',
    border: 6,
    borderColor: 'outline',
    borderRadius: 3,
    background: ({ palette }) => palette.background.gradient,
  },
};
