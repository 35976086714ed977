import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ExportedFile, ShareOutcome } from './sharing-types';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

export async function shareText(text: string): Promise<ShareOutcome> {
  await Share.share({ message: text });
  return 'shared';
}

/** Opens the share sheet, from which the user saves or sends the file. */
export async function saveFile({ name, mimeType, content }: ExportedFile): Promise<void> {
  const file = new File(Paths.cache, name.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
