import BoldIcon from '@mui/icons-material/FormatBoldRounded';
import ListIcon from '@mui/icons-material/FormatListBulletedRounded';
import LinkIcon from '@mui/icons-material/LinkRounded';
import HeadingIcon from '@mui/icons-material/TitleRounded';
import { IconButton, Stack } from '@mui/material';
import { useTranslate } from 'react-admin';
import { markLines, wrapSelection } from './markdownEdits.js';

// `caretOffset` is the distance of the caret from the end of the inserted text.
const FORMATS = [
  { name: 'bold', Icon: BoldIcon, caretOffset: 2, buildEdit: (input) => wrapSelection(input, '**', '**') },
  { name: 'heading', Icon: HeadingIcon, caretOffset: 0, buildEdit: (input) => markLines(input, '## ') },
  { name: 'list', Icon: ListIcon, caretOffset: 0, buildEdit: (input) => markLines(input, '- ') },
  { name: 'link', Icon: LinkIcon, caretOffset: 1, buildEdit: (input) => wrapSelection(input, '[', ']()') },
];

export default function MarkdownToolbar({ label, inputRef }) {
  const translate = useTranslate();

  function applyFormat({ buildEdit, caretOffset }) {
    const input = inputRef.current;
    const { text, start, end } = buildEdit(input);
    input.focus();
    input.setSelectionRange(start, end);
    // Unlike setRangeText, insertText fires the input event and keeps the browser's undo history.
    document.execCommand('insertText', false, text);
    const caret = start + text.length - caretOffset;
    input.setSelectionRange(caret, caret);
  }

  return (
    <Stack role="group" aria-label={translate('markdown.toolbar', { label })} direction="row" sx={{ mt: 0.25 }}>
      {FORMATS.map((format) => (
        <IconButton
          key={format.name}
          size="small"
          title={translate(`markdown.${format.name}`)}
          onClick={() => applyFormat(format)}
        >
          <format.Icon fontSize="small" />
        </IconButton>
      ))}
    </Stack>
  );
}
