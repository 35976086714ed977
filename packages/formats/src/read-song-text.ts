import path from 'node:path';
import type { FileReport } from '@stuti/types';
import { addDraft, createReport, type ReadOptions } from './file-report';
import { MAX_TEXT_BYTES } from './limits';
import { isJson, isJsonLines, readJsonLines } from './readers/read-json-lines';
import { readOpenLyrics } from './readers/read-openlyrics';
import { readOpenSong } from './readers/read-opensong';
import { isSongSelect, readSongSelect } from './readers/read-songselect';
import { readText, type FileContent } from './readers/read-text';
import { isVideoPsalm, readVideoPsalm } from './readers/read-videopsalm';
import { assertFileSize, createUnsupportedError, SongFileError } from './song-file-error';
import { isExportedChordPro } from './text/read-exported-chordpro';
import { findElements, parseRootElement } from './xml/xml-tree';

const XML_PATTERN = /^\s*<(?![biu]>|span\b)[?!a-z]/i;
const SONG_ELEMENT_PATTERN = /<(?:\w+:)?song[\s>]/i;
const RICH_TEXT_PATTERN = /^\{\\rtf/;
/** Any text passes as plain lyrics, so these names are not read as such. */
const DOCUMENT_NAME_PATTERN =
  /^(?:readme|licen[sc]e|copying|changelog)\b|\.(?:md|csv|tsv|json|ya?ml|ini|log|css|js|py|sh|abc)$/i;

/** Recognises the format by the content. Throws when the whole file is unusable. */
export function readSongText(filePath: string, text: string, options: ReadOptions): FileReport {
  const fileName = path.basename(filePath);
  if (isJsonLines(text, fileName)) return readJsonLines(text, filePath);
  const { format, drafts } = readDrafts(text, fileName);
  if (drafts.length === 0) throw new SongFileError('no_lyrics', 'The file has no lyrics.');
  const report = createReport(filePath, format);
  drafts.forEach((draft) => addDraft(report, draft, options));
  return report;
}

function readDrafts(text: string, fileName: string): FileContent {
  const isExport = isExportedChordPro(text);
  if (!isExport && isVideoPsalm(text))
    return { format: 'videopsalm', drafts: readVideoPsalm(text) };
  assertFileSize(Buffer.byteLength(text), MAX_TEXT_BYTES);
  if (XML_PATTERN.test(text)) return readXml(text);
  if (isJson(text) || RICH_TEXT_PATTERN.test(text)) throw createUnsupportedError();
  if (!isExport && isSongSelect(text))
    return { format: 'songselect', drafts: readSongSelect(text) };
  if (DOCUMENT_NAME_PATTERN.test(fileName) && !/^\s*\{/.test(text)) throw createUnsupportedError();
  return readText(text, fileName);
}

function readXml(text: string): FileContent {
  if (!SONG_ELEMENT_PATTERN.test(text)) throw createUnsupportedError();
  const song = parseRootElement(text);
  const isOpenLyrics =
    findElements(song, 'properties').length + findElements(song, 'lyrics', 'verse').length > 0;
  if (isOpenLyrics) return { format: 'openlyrics', drafts: readOpenLyrics(song) };
  return { format: 'opensong', drafts: [readOpenSong(song)] };
}
