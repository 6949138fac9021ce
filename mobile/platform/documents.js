import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// In points. Android takes its margins from the page's own style, iOS only from here.
const A4 = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

export const documents = {
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...A4 });
    // The printed file has a random name, which is what the receiver would see.
    const named = new File(Paths.cache, `${fileName}.pdf`);
    if (named.exists) named.delete();
    await new File(uri).move(named);
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
