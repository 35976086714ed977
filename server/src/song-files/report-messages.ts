import type { FileProblem, FileReport } from '@stuti/types';

const MAX_TITLE_LENGTH = 60;
const CONTROL_CHARACTER_PATTERN = /\p{Cc}+/gu;

/** @example formatCount(1200, 'song') // '1,200 songs' */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** One line per problem, in the "path:line: severity: message" form that editors can open. */
export function formatProblems({ path, errors, skips, ambiguousSongs }: FileReport): string[] {
  const formatLine = (
    severity: string,
    { line, title, message }: Omit<FileProblem, 'code'>,
  ): string => {
    const location = line ? `${path}:${line}` : path;
    const subject = title ? `"${title.slice(0, MAX_TITLE_LENGTH)}": ` : '';
    // A file must not be able to send escape sequences to the operator's terminal.
    return `${location}: ${severity}: ${subject}${message}`.replace(CONTROL_CHARACTER_PATTERN, ' ');
  };
  return [
    ...errors.map((problem) => formatLine('error', problem)),
    ...skips.map((problem) => formatLine('skipped', problem)),
    ...ambiguousSongs.map(({ song, candidates, line }) =>
      formatLine('error', { line, title: song.title, message: formatAmbiguity(candidates) }),
    ),
  ];
}

function formatAmbiguity(candidates: string[]): string {
  if (candidates.length === 0) return 'The language cannot be told from the text. Pass --language.';
  const languageNames = new Intl.DisplayNames('en', { type: 'language' });
  const choices = candidates.map((code) => `${languageNames.of(code)} (${code})`);
  return `The language may be ${new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(choices)}. Pass --language.`;
}
