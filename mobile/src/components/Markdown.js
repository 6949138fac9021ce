import { lexer } from 'marked';
import { useMemo } from 'react';
import BlockTokens from './markdown/BlockTokens.js';

/** Headings, paragraphs, lists, quotes, bold and https links. Anything else, raw HTML included, is plain text. */
export default function Markdown({ text }) {
  const tokens = useMemo(() => lexer(text, { gfm: false }), [text]);
  return <BlockTokens tokens={tokens} />;
}
