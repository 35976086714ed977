import { MAX_FILE_BYTES } from '@stuti/formats/limits';
import type { UploadedFile } from '@stuti/types';
import type { ImportApi } from '@/services/api/curation-api';
import type { PickedFile } from './file-picker-types';

const FILES_PER_REQUEST = 100;
const BYTES_PER_REQUEST = 4 * 1024 * 1024;
const MAX_NAME_CHARACTER_COUNT = 100;

interface UploadOptions {
  signal: AbortSignal;
  onProgress: (uploadedCount: number) => void;
}

function groupFiles(files: PickedFile[]): PickedFile[][] {
  const groups: PickedFile[][] = [];
  let groupByteCount = 0;
  for (const file of files) {
    const group = groups.at(-1);
    groupByteCount += file.byteCount;
    if (group && group.length < FILES_PER_REQUEST && groupByteCount <= BYTES_PER_REQUEST) {
      group.push(file);
    } else {
      groups.push([file]);
      groupByteCount = file.byteCount;
    }
  }
  return groups;
}

/** The name of the directory or of the first file, and the number of others: "Grace.cho +2". */
function getBatchName(files: PickedFile[]): string {
  const [firstName, ...otherNames] = new Set(files.map(({ path }) => path.split('/')[0]));
  const name = Array.from(firstName).slice(0, MAX_NAME_CHARACTER_COUNT).join('');
  return otherNames.length > 0 ? `${name} +${otherNames.length}` : name;
}

async function readFile({ path, byteCount, readBytes }: PickedFile): Promise<UploadedFile> {
  if (byteCount > MAX_FILE_BYTES) return { path, problemCode: 'file_too_large' };
  return readBytes().then(
    (bytes) => ({ path, bytes }),
    () => ({ path, problemCode: 'unreadable_file' }),
  );
}

/** Returns the id of the files' preview. A failed or cancelled upload leaves no batch behind. */
export async function uploadFiles(
  api: ImportApi,
  files: PickedFile[],
  { signal, onProgress }: UploadOptions,
): Promise<string> {
  const collator = new Intl.Collator(undefined, { numeric: true });
  const sortedFiles = [...files].sort((left, right) => collator.compare(left.path, right.path));
  const batchId = (await api.createBatch(getBatchName(sortedFiles))).id;
  let uploadedCount = 0;
  try {
    for (const group of groupFiles(sortedFiles)) {
      const uploadedFiles = await Promise.all(group.map(readFile));
      if (signal.aborted) throw new Error('The upload was cancelled.');
      await api.addFiles(batchId, uploadedFiles, signal);
      uploadedCount += group.length;
      onProgress(uploadedCount);
    }
  } catch (error) {
    api.deleteBatch(batchId).catch(console.warn);
    throw error;
  }
  return batchId;
}
