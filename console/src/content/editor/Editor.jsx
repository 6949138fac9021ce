import { Box, Stack } from '@mui/material';
import { useState } from 'react';
import { RecordContextProvider, Title, useLocaleState, useResourceContext, useTranslate } from 'react-admin';
import { FormProvider } from 'react-hook-form';
import Fields from '../fields/Fields.jsx';
import { getItemTitle } from '../labels.js';
import PhonePreview from '../preview/PhonePreview.jsx';
import SignOffPanel from '../recipes/SignOffPanel.jsx';
import RuleSetComparison from '../ruleSets/RuleSetComparison.jsx';
import RuleSetPanel from '../ruleSets/RuleSetPanel.jsx';
import ActionBar from './ActionBar.jsx';
import ConflictPanel from './ConflictPanel.jsx';
import ItemHeader from './ItemHeader.jsx';
import { useDebouncedValue } from './useDebouncedValue.js';
import { useEditorForm } from './useEditorForm.js';

// Keeps the Markdown parser from running on every keystroke.
const PREVIEW_DELAY_MS = 200;

/** The form of one item of any kind, beside its preview. `item.id` is null for a new item. */
export default function Editor({ route, item }) {
  const kind = useResourceContext();
  const translate = useTranslate();
  const [language] = useLocaleState();
  const [previewLanguage, setPreviewLanguage] = useState(language);
  const editor = useEditorForm({ kind, route, item });
  // Only the stored data has a recipe's sign-off.
  const currentData = item.id && !editor.hasChanges ? editor.base.data : editor.data;
  const previewData = useDebouncedValue(currentData, PREVIEW_DELAY_MS);
  const title = item.id ? getItemTitle(translate, language, kind, item.data) : translate(`resources.${kind}.create`);

  function handleFieldFocus({ target }) {
    if (target.lang) setPreviewLanguage(target.lang);
  }

  return (
    <RecordContextProvider value={item}>
      <Title title={<span>{title}</span>} />
      <Box sx={styles.columns}>
        <Stack spacing={2}>
          {item.id && <ItemHeader item={item} editor={editor} />}
          {editor.hasConflict && <ConflictPanel item={item} editor={editor} />}
          {kind === 'recipes' && <SignOffPanel item={item} editor={editor} />}
          {kind === 'rule-sets' && item.status !== 'draft' && <RuleSetPanel item={item} />}
          <FormProvider {...editor.form}>
            <div onFocus={handleFieldFocus}><Fields /></div>
          </FormProvider>
          <ActionBar item={item} editor={editor} />
        </Stack>
        <Box sx={{ position: 'sticky', top: 16 }}>
          {kind === 'rule-sets' ? <RuleSetComparison data={previewData} /> : <PhonePreview data={previewData} language={previewLanguage} onLanguageChange={setPreviewLanguage} />}
        </Box>
      </Box>
    </RecordContextProvider>
  );
}

const styles = {
  columns: {
    display: 'grid',
    gap: 3,
    alignItems: 'start',
    gridTemplateColumns: { xs: 'minmax(0, 1fr)', lg: 'minmax(0, 1100px) 372px' },
  },
};
