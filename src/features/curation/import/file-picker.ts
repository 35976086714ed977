import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import type { PickedFile } from './file-picker-types';

/** The error codes of iOS and of Android. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function createPickedFile(file: File, path: string): PickedFile {
  return { path, byteCount: file.size, readBytes: () => file.bytes() };
}

function listFiles(directory: Directory, directoryPath: string): PickedFile[] {
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof Directory ? listFiles(entry, path) : createPickedFile(entry, path);
  });
}

/** Resolves to null when the user cancels. */
export async function pickFiles(): Promise<PickedFile[] | null> {
  const { assets } = await getDocumentAsync({ multiple: true });
  return assets?.map(({ uri, name }) => createPickedFile(new File(uri), name)) ?? null;
}

/** Resolves to null when the user cancels. */
export async function pickDirectory(): Promise<PickedFile[] | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return listFiles(directory, directory.name);
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code?: string }).code ?? '')) return null;
    throw error;
  }
}
