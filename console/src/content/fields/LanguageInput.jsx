import { findFormulaPromotion } from '@botam/domain';
import { Box } from '@mui/material';
import { useRef } from 'react';
import { useTranslate } from 'react-admin';
import { useWatch } from 'react-hook-form';
import FormTextField from './FormTextField.jsx';
import MarkdownToolbar from './MarkdownToolbar.jsx';
import PromotionMatch from './PromotionMatch.jsx';

/** One language of the bilingual form value `name`, with the content check's matches below it. */
export default function LanguageInput({ name, language, label, isMarkdown }) {
  const translate = useTranslate();
  const inputRef = useRef(null);
  const path = `${name}.${language}`;
  const fullLabel = translate(`editor.inLanguage.${language}`, { label });
  const text = useWatch({ name: path }) ?? '';
  const matches = findFormulaPromotion(text);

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
        minRows={isMarkdown ? 5 : 1}
        maxRows={20}
        isFlagged={matches.length > 0}
        inputRef={inputRef}
        htmlInput={{ lang: language }}
      />
      {isMarkdown && <MarkdownToolbar label={fullLabel} inputRef={inputRef} />}
      {matches.map((match) => (
        <PromotionMatch key={match.kind + match.index} text={text} match={match} onClick={() => selectMatch(match)} />
      ))}
    </Box>
  );
}
