import { Asset } from 'expo-asset';
import type { Printer } from './print-types';

const FRAME_ID = 'print-frame';

/** The frame stays until the next job, because some browsers read it after `print()` returns. */
function loadFrame(html: string): Promise<HTMLIFrameElement> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  // Safari prints a blank page for a frame with "display: none".
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

/** In browsers expo-print prints the app's own page, so the document goes into a hidden frame. */
export const printer: Printer = {
  getFontUrl: async (asset) => Asset.fromModule(asset).uri,

  async printHtml(html) {
    const frameWindow = (await loadFrame(html)).contentWindow;
    if (!frameWindow) throw new Error('The print frame was removed before it loaded.');
    await Promise.all(Array.from(frameWindow.document.fonts, (font) => font.load()));
    frameWindow.print();
  },
};
