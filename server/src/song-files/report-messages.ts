import type { FileProblem, FileReport, UpdateConflict } from '@stuti/types';

const MAX_TITLE_LENGTH = 60;
const CONTROL_CHARACTER_PATTERN = /\p{Cc}+/gu;

const CONFLICT_CAUSES: Record<Exclude<UpdateConflict, 'rights'>, string> = {
  edited: 'would change what an editor saved',
  partial_match: 'shares too few words with that song',
  language: 'has another language or script',
  title: 'has another title',
  chorus: 'has another chorus',
  chords: 'has other chords',
  book: 'has another number in the same book',
  size: 'would make that song too long',
};

/** @example formatCount(1200, 'song') // '1,200 songs' */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

function formatLine(
  path: string,
  severity: string,
  { line, title, message }: Omit<FileProblem, 'code'>,
): string {
  const location = line ? `${path}:${line}` : path;
  const subject = title ? `"${title.slice(0, MAX_TITLE_LENGTH)}": ` : '';
  // A file must not be able to send escape sequences to the operator's terminal.
  return `${location}: ${severity}: ${subject}${message}`.replace(CONTROL_CHARACTER_PATTERN, ' ');
}

/** One line per problem, in the "path:line: severity: message" form that editors can open. */
export function formatProblems({ path, errors, skips, ambiguousSongs }: FileReport): string[] {
  return [
    ...errors.map((problem) => formatLine(path, 'error', problem)),
    ...skips.map((problem) => formatLine(path, 'skipped', problem)),
    ...ambiguousSongs.map(({ song, candidates, line }) =>
      formatLine(path, 'error', { line, title: song.title, message: formatAmbiguity(candidates) }),
    ),
  ];
}

export function formatConflict(songId: string, title: string, conflict: UpdateConflict): string {
  const explanation =
    conflict === 'rights'
      ? 'has unknown rights. Pass --permission.'
      : `${CONFLICT_CAUSES[conflict]}. Edit that song, or separate the two and import again.`;
  const message = `It was merged into another song, and its new version ${explanation}`;
  return formatLine(`/editor/song/${songId}`, 'skipped', { title, message });
}

function formatAmbiguity(candidates: string[]): string {
  if (candidates.length === 0) return 'The language cannot be told from the text. Pass --language.';
  const languageNames = new Intl.DisplayNames('en', { type: 'language' });
  const choices = candidates.map((code) => `${languageNames.of(code)} (${code})`);
  return `The language may be ${new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(choices)}. Pass --language.`;
}
