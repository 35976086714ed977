import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { saveFile } from '@/services/device/sharing';
import type { Printer } from './print-types';

/** A4 in points. */
const PAGE = {
  width: 595,
  height: 842,
  // Only iOS reads these. Android takes the margins from the page's CSS.
  margins: { top: 42, right: 42, bottom: 42, left: 42 },
  // Android's web view would otherwise apply the system's text size to the paper.
  textZoom: 100,
};

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  async getFontUrl(asset) {
    // The print web view cannot read the app's files, so the font is inlined.
    const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
    return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
  },

  async printHtml(html) {
    await printAsync({ ...PAGE, html }).catch((error: { code?: string }) => {
      if (error.code !== CANCELLATION_CODE) throw error;
    });
  },

  async savePdf(html, title) {
    const file = new File((await printToFileAsync({ ...PAGE, html })).uri);
    const content = await file.bytes();
    file.delete();
    await saveFile({ name: `${title}.pdf`, mimeType: 'application/pdf', content });
  },
};
