import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const PRINT_OPTIONS = {
  // A4, in points.
  width: 595,
  height: 842,
  // iOS only. Android reads the margins from the page's `@page` rule.
  margins: { top: 45, right: 45, bottom: 45, left: 45 },
  // Android only. Without it, the WebView scales the text by the system font size.
  textZoom: 100,
};

export const documents = {
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
    // expo-print generates a random file name, which the recipient would see.
    const namedFile = new File(Paths.cache, `${fileName}.pdf`);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
