import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { registerAccountCleanup } from '../session/account-cleanup';
import type { ExportedFile, ShareOutcome } from './sharing-types';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

// A file outlives its share sheet, because the receiving app may read it later.
registerAccountCleanup(() => {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
});

export async function shareText(text: string): Promise<ShareOutcome> {
  await Share.share({ message: text });
  return 'shared';
}

/** Opens the share sheet, from which the user saves or sends the file. */
export async function saveFile({ name, mimeType, content }: ExportedFile): Promise<void> {
  const file = new File(getExportDirectory(), name.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
