import { setStringAsync } from 'expo-clipboard';
import type { ExportedFile, ShareOutcome } from './sharing-types';

/** Safari reads the object URL only after the user confirms the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export async function shareText(text: string): Promise<ShareOutcome> {
  const isCopied = await setStringAsync(text);
  if (!isCopied) throw new Error('The browser denied access to the clipboard.');
  return 'copied';
}

export async function saveFile({ name, mimeType, content }: ExportedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
