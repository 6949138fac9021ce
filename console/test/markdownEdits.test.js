import assert from 'node:assert/strict';
import { test } from 'node:test';
import { markLines, wrapSelection } from '../src/content/fields/markdownEdits.js';

/** Applies `buildEdit` to `template`, in which `<` and `>` enclose the selection. */
function applyEdit(template, buildEdit, ...markers) {
  const value = template.replace(/[<>]/g, '');
  const input = { value, selectionStart: template.indexOf('<'), selectionEnd: template.indexOf('>') - 1 };
  const { text, start, end } = buildEdit(input, ...markers);
  return value.slice(0, start) + text + value.slice(end);
}

test('wrapSelection leaves selected spaces outside the markers', () => {
  assert.equal(applyEdit('Пейте< воду >днём', wrapSelection, '**', '**'), 'Пейте **воду** днём');
});

test('markLines marks the whole line that holds the caret', () => {
  assert.equal(applyEdit('Сон\nВо<>да\nЕда', markLines, '## '), 'Сон\n## Вода\nЕда');
});

test('markLines replaces an existing marker', () => {
  assert.equal(applyEdit('<## Сон>', markLines, '- '), '- Сон');
});

test('markLines skips empty lines', () => {
  assert.equal(applyEdit('<Сон\n\nЕда>', markLines, '- '), '- Сон\n\n- Еда');
});

test('markLines does not mark the line after a selected line break', () => {
  assert.equal(applyEdit('<Сон\n>Еда', markLines, '- '), '- Сон\nЕда');
});
