import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { registerAccountCleanup } from '../session/account-cleanup';
import { sanitizeFileName } from './file-name';
import type { ExportedFile, ShareOutcome } from './sharing-types';
import { notifySystemDialogOpening } from './system-dialog';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

// A file outlives its share sheet, because the receiving app may read it later.
registerAccountCleanup(() => {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
});

export async function shareText(text: string): Promise<ShareOutcome> {
  notifySystemDialogOpening();
  await Share.share({ message: text });
  return 'shared';
}

/** Opens the share sheet, from which the user saves or sends the file. */
export async function saveFile({ name, mimeType, content }: ExportedFile): Promise<void> {
  const file = new File(getExportDirectory(), sanitizeFileName(name));
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  notifySystemDialogOpening();
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
