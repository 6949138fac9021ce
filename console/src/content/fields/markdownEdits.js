// Each function takes a textarea's `value` and selection, and returns the `text` that replaces `start` to `end`.

const LINE_MARKER = /^(?:#+|[-*]|\d+\.) /;

/** Returns the selection without its surrounding spaces, which would make the Markdown markers literal. */
function trimSelection({ value, selectionStart, selectionEnd }) {
  const selected = value.slice(selectionStart, selectionEnd);
  const text = selected.trim();
  const start = selectionStart + selected.indexOf(text);
  return { text, start, end: start + text.length };
}

export function wrapSelection(input, before, after) {
  const { text, start, end } = trimSelection(input);
  return { text: before + text + after, start, end };
}

/** Starts each selected line with `marker`, replacing the marker that it has. */
export function markLines({ value, selectionStart, selectionEnd }, marker) {
  const start = value.slice(0, selectionStart).lastIndexOf('\n') + 1;
  const end = `${value}\n`.indexOf('\n', Math.max(selectionStart, selectionEnd - 1));
  const lines = value.slice(start, end).split('\n');
  const marked = lines.map((line) => (line === '' && lines.length > 1 ? line : marker + line.replace(LINE_MARKER, '')));
  return { text: marked.join('\n'), start, end };
}
