import { songRecordSchema } from '@stuti/core/catalog/song-record-schema';
import { getLyricLines } from '@stuti/core/chart/lyrics';
import { createUnreadReport } from '@stuti/core/curation/upload-bundle';
import { convertPastedText } from '@stuti/formats/convert-pasted-text';
import { detectLanguage } from '@stuti/formats/language/detect-language';
import type { FileReport, SongRecord, UploadedFile } from '@stuti/types';
import { strFromU8 } from 'fflate';

function validateRecord(value: unknown): SongRecord {
  return songRecordSchema.validateSync(value, { stripUnknown: true });
}

function readText(path: string, text: string): Partial<FileReport> {
  if (text.includes('\0')) {
    return { skips: [{ code: 'unsupported_format', message: 'The file is not UTF-8 text.' }] };
  }
  if (path.endsWith('.jsonl')) {
    const rows = text.split('\n').filter(Boolean);
    return { format: 'json-lines', songs: rows.map((row) => validateRecord(JSON.parse(row))) };
  }
  const draft = convertPastedText(text);
  const lines = getLyricLines(draft.body);
  if (lines.length === 0)
    return { skips: [{ code: 'no_lyrics', message: 'The song has no lyrics.' }] };
  const song = { ...draft, title: draft.title ?? lines[0] };
  const { candidates, certainty } = detectLanguage(lines.join('\n'));
  return certainty === 'ambiguous'
    ? { format: 'chordpro', ambiguousSongs: [{ song, candidates }] }
    : { format: 'chordpro', songs: [validateRecord({ ...song, language: candidates[0] })] };
}

/** Reads UTF-8 text and JSON Lines. The readers of the other formats need Node. */
export function readMemoryFile(file: UploadedFile): FileReport {
  const report = createUnreadReport(file);
  if (!file.bytes) return report;
  try {
    return { ...report, ...readText(file.path, strFromU8(file.bytes)) };
  } catch (error) {
    return { ...report, errors: [{ code: 'malformed_file', message: (error as Error).message }] };
  }
}
