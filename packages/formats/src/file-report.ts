import path from 'node:path';
import { songRecordSchema } from '@stuti/core/catalog/song-record-schema';
import { getLyricLines } from '@stuti/core/chart/lyrics';
import {
  FILE_SKIP_CODES,
  type FileProblem,
  type FileReport,
  type SongFormat,
  type SongRecord,
} from '@stuti/types';
import { ValidationError } from 'yup';
import { buildSong } from './draft/build-song';
import { groupFields } from './draft/draft-fields';
import type { SongDraft } from './draft/song-draft';
import { detectLanguage } from './language/detect-language';
import { readLanguageCode } from './language/language-code';
import { SongFileError, toFileProblem } from './song-file-error';

export interface ReadOptions {
  /** ISO 639-1 code for the songs whose file and text leave the language open. */
  language?: string;
}

const MAX_MESSAGE_LENGTH = 300;
const MAX_DERIVED_TITLE_LENGTH = 120;
const EXTENSION_PATTERN = /\.[a-z]\w*$/i;
const MEANINGLESS_NAME_PATTERN = /^(?:song|hymn|lyrics|untitled|new text document)?[\d ()-]*$/i;
/** Stands in for the unknown language while the rest of an ambiguous song is validated. */
const PLACEHOLDER_LANGUAGE = 'en';

export function createReport(filePath: string, format: SongFormat | null = null): FileReport {
  return { path: filePath, format, songs: [], ambiguousSongs: [], skips: [], errors: [] };
}

export function createProblemReport(filePath: string, error: unknown): FileReport {
  const report = createReport(filePath);
  addProblem(report, error);
  return report;
}

export function addProblem(
  report: FileReport,
  error: unknown,
  location: Pick<FileProblem, 'line' | 'title'> = {},
): void {
  const problem = { ...toFileProblem(error), ...location };
  const isSkip = FILE_SKIP_CODES.some((code) => code === problem.code);
  const message = problem.message.slice(0, MAX_MESSAGE_LENGTH);
  (isSkip ? report.skips : report.errors).push({ ...problem, message });
}

export function validateSong(song: unknown): SongRecord {
  try {
    return songRecordSchema.validateSync(song, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new SongFileError('invalid_song', error.message);
  }
}

/** Adds the draft to `report` as a song, an ambiguous song, a skip or an error. */
export function addDraft(report: FileReport, draft: SongDraft, options: ReadOptions = {}): void {
  try {
    const parsedSong = buildSong(draft);
    const lyricLines = getLyricLines(parsedSong.body);
    if (lyricLines.length === 0) throw new SongFileError('no_lyrics', 'The song has no lyrics.');
    const title = parsedSong.title ?? deriveTitle(report.path, lyricLines[0]);
    const { language, candidates } = chooseLanguage(parsedSong.language, lyricLines, options);
    const record = validateSong({
      ...parsedSong,
      title,
      language: language ?? PLACEHOLDER_LANGUAGE,
    });
    if (record.id && groupFields(draft.fields).formatVersion) report.isExport = true;
    const { language: _language, ...song } = record;
    if (language) report.songs.push(record);
    else report.ambiguousSongs.push({ song, candidates, line: draft.line });
  } catch (error) {
    addProblem(report, error, { line: draft.line, title: groupFields(draft.fields).title?.[0] });
  }
}

function chooseLanguage(
  statedLanguage: string | undefined,
  lyricLines: string[],
  options: ReadOptions,
): { language?: string; candidates: string[] } {
  const statedCode = statedLanguage && readLanguageCode(statedLanguage);
  if (statedCode) return { language: statedCode, candidates: [] };
  const { candidates, certainty } = detectLanguage(lyricLines.join('\n'));
  if (certainty === 'certain') return { language: candidates[0], candidates };
  const assumedLanguage = certainty === 'assumed' ? candidates[0] : undefined;
  return { language: options.language ?? assumedLanguage, candidates };
}

function deriveTitle(filePath: string, firstLine: string): string {
  const fileTitle = path
    .basename(filePath)
    .replace(EXTENSION_PATTERN, '')
    .replace(/_/g, ' ')
    .trim();
  return MEANINGLESS_NAME_PATTERN.test(fileTitle) ? getFirstLineTitle(firstLine) : fileTitle;
}

/** A first line without its closing punctuation and repeat count. */
export function getFirstLineTitle(firstLine: string): string {
  const text = [...firstLine].slice(0, MAX_DERIVED_TITLE_LENGTH).join('');
  return text.replace(/[()]/g, '').replace(/[\s\p{N},;:.|।॥–-]+$/u, '') || text;
}
