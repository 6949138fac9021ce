import { PALETTES } from '../constants/palettes.js';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function render(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(render).join('');
  return value === false ? '' : String(value ?? '').replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag that escapes every interpolated value, except the results of nested `html` templates. */
export const html = (strings, ...values) =>
  new Markup(strings.reduce((text, string, index) => text + render(values[index - 1]) + string));

/** Returns a complete HTML document for `documents.sharePdf`. It styles h2, tables, and `.muted` and `.figure`. */
export function printablePage({ language, title, body }) {
  const { text, muted, line, rose } = PALETTES.light;
  // prettier-ignore
  return html`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<title>${title}</title>
<style>
  @page { size: A4; margin: 16mm; }
  body { font: 11pt/1.4 -apple-system, Roboto, Arial, sans-serif; color: ${text}; }
  h1 { font-size: 20pt; margin: 0 0 8pt; padding-bottom: 6pt; border-bottom: 2pt solid ${rose}; }
  h2 { font-size: 13pt; margin: 14pt 0 4pt; break-after: avoid; }
  p { margin: 4pt 0; }
  table { width: 100%; border-collapse: collapse; margin: 8pt 0; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 8pt 5pt 0; border-bottom: 1pt solid ${line}; text-align: left; vertical-align: top; }
  .figure { text-align: right; white-space: nowrap; }
  .muted { color: ${muted}; font-size: 9.5pt; }
</style>
<h1>${title}</h1>
${body}
</html>`.text;
}
