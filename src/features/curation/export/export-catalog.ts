import { writeSongFile } from '@stuti/formats/write-song-file';
import type { ExportFormat, SongRecord } from '@stuti/types';
import type { SongEditingApi } from '@/services/api/curation-api';
import type { ExportedFile } from '@/services/device/sharing-types';

/** Keeps each file within a phone's memory, and within the limits of an import. */
const MAX_SONGS_PER_FILE = 20_000;

interface FileBuilder {
  addSong(song: SongRecord): void;
  buildFile(baseName: string): ExportedFile;
}

function createJsonLinesBuilder(): FileBuilder {
  let content = '';
  return {
    addSong: (song) => void (content += writeSongFile(song, 'jsonl').content),
    buildFile: (baseName) => ({
      name: `${baseName}.jsonl`,
      mimeType: 'application/jsonl',
      content,
    }),
  };
}

async function createZipBuilder(format: ExportFormat): Promise<FileBuilder> {
  const { strToU8, zipSync } = await import('fflate');
  const entries: Record<string, Uint8Array> = {};
  return {
    addSong(song) {
      const { name, content } = writeSongFile(song, format);
      entries[name] = strToU8(content);
    },
    // Compressing thousands of songs would block the interface for seconds.
    buildFile: (baseName) => ({
      name: `${baseName}.zip`,
      mimeType: 'application/zip',
      content: zipSync(entries, { level: 0 }),
    }),
  };
}

interface ExportOptions {
  /** From 0 to 1. */
  onProgress(progress: number): void;
  saveFile(file: ExportedFile): Promise<void>;
}

/** Saves every song, in as many files as the catalog needs, and returns the number of songs. */
export async function exportCatalog(
  api: Pick<SongEditingApi, 'exportSongs'>,
  format: ExportFormat,
  { onProgress, saveFile }: ExportOptions,
): Promise<number> {
  let cursor: string | undefined;
  let songCount = 0;
  let fileCount = 0;
  do {
    const builder = format === 'jsonl' ? createJsonLinesBuilder() : await createZipBuilder(format);
    fileCount++;
    do {
      const { songs, progress, nextCursor } = await api.exportSongs(cursor);
      for (const song of songs) builder.addSong(song);
      cursor = nextCursor ?? undefined;
      songCount += songs.length;
      onProgress(progress);
    } while (cursor && songCount < fileCount * MAX_SONGS_PER_FILE);
    const suffix = cursor || fileCount > 1 ? `-${fileCount}` : '';
    await saveFile(builder.buildFile(`stuti-songs-${format}${suffix}`));
  } while (cursor);
  return songCount;
}
