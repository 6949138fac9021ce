import { findFormulaPromotion, getMaxTextLength } from '@botam/domain';
import { Box } from '@mui/material';
import { useRef } from 'react';
import { useResourceContext, useTranslate } from 'react-admin';
import { useWatch } from 'react-hook-form';
import FormTextField from './FormTextField.jsx';
import MarkdownToolbar from './MarkdownToolbar.jsx';
import PromotionMatch from './PromotionMatch.jsx';

// The character counter appears at this fraction of the limit.
const COUNTER_THRESHOLD = 0.9;

/** One language of the bilingual form value `name`, with the content check's matches below it. */
export default function LanguageInput({ name, language, label, isMarkdown }) {
  const translate = useTranslate();
  const inputRef = useRef(null);
  const path = `${name}.${language}`;
  const fullLabel = translate(`editor.inLanguage.${language}`, { label });
  const text = useWatch({ name: path }) ?? '';
  const matches = findFormulaPromotion(text);
  const maxLength = getMaxTextLength(useResourceContext(), name);
  const isNearLimit = text.length >= maxLength * COUNTER_THRESHOLD;

  function selectMatch(match) {
    inputRef.current.focus();
    inputRef.current.setSelectionRange(match.index, match.index + match.text.length);
  }

  return (
    <Box sx={{ flex: 1, minWidth: 0 }}>
      <FormTextField
        multiline
        name={path}
        label={fullLabel}
        inputComponent="textarea"
        rows={isMarkdown ? 12 : 2}
        sx={isMarkdown ? styles.markdown : styles.plain}
        hint={isNearLimit && translate('editor.characterCount', { count: text.trim().length, maxLength })}
        isFlagged={matches.length > 0}
        inputRef={inputRef}
        htmlInput={{ lang: language, type: undefined }}
      />
      {isMarkdown && <MarkdownToolbar label={fullLabel} inputRef={inputRef} />}
      {matches.map((match) => (
        <PromotionMatch key={match.kind + match.index} text={text} match={match} onClick={() => selectMatch(match)} />
      ))}
    </Box>
  );
}

// Material UI's own autosizing forces seven page layouts for each field, and a checklist has up to 200 fields.
// `rows` applies only in a browser without `field-sizing`.
const createAutosizeStyle = (minHeight) => ({ '& textarea': { fieldSizing: 'content', minHeight, maxHeight: '20lh' } });

const styles = { plain: createAutosizeStyle('1lh'), markdown: createAutosizeStyle('5lh') };
