import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { documents } from '../platform/documents.js';
import { html, printablePage } from '../src/services/printable.js';

const mockFiles = new Map();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// Mirrors the native `move`: it is asynchronous, and rejects an existing destination unless `overwrite` is set.
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }

    async move(destination, { overwrite } = {}) {
      await Promise.resolve();
      if (mockFiles.has(destination.uri) && !overwrite) throw new Error('Destination already exists');
      mockFiles.set(destination.uri, mockFiles.get(this.uri));
      mockFiles.delete(this.uri);
    }
  },
}));

describe('documents.sharePdf', () => {
  beforeEach(() => {
    mockFiles.clear();
    shareAsync.mockReset().mockImplementation((uri) => mockFiles.get(uri));
    printToFileAsync.mockReset().mockImplementation(async (options) => {
      const uri = 'file:///cache/Print/random.pdf';
      mockFiles.set(uri, options.html);
      return { uri };
    });
  });

  test('shares the PDF under `fileName`, with its type for both platforms', async () => {
    await documents.sharePdf({ html: 'page', fileName: 'report' });

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/report.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  test('replaces an earlier file with the same name before sharing', async () => {
    await documents.sharePdf({ html: 'first', fileName: 'report' });
    await documents.sharePdf({ html: 'second', fileName: 'report' });

    expect(shareAsync).toHaveLastReturnedWith('second');
  });

  test('rejects without sharing when printing fails', async () => {
    printToFileAsync.mockRejectedValue(new Error('Printing failed'));

    await expect(documents.sharePdf({ html: 'page', fileName: 'report' })).rejects.toThrow('Printing failed');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('printablePage', () => {
  const renderPage = (body, title = 'Title') => printablePage({ language: 'kk', title, body });

  test('escapes the title', () => {
    expect(renderPage('', '<b>Әлия</b> & "Co"')).toContain('<h1>&lt;b&gt;Әлия&lt;/b&gt; &amp; &quot;Co&quot;</h1>');
  });

  test('escapes values once in nested templates', () => {
    const items = ['a < b', 'c'].map((text) => html`<i>${text}</i>`);

    expect(renderPage(html`<p>${items}</p>`)).toContain('<p><i>a &lt; b</i><i>c</i></p>');
  });

  test('renders 0, and omits false, null and undefined', () => {
    expect(renderPage(html`<p>${[0, false, null, undefined]}</p>`)).toContain('<p>0</p>');
  });
});
