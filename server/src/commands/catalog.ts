import { readLanguageCode } from '@stuti/formats/language/language-code';
import {
  formatMegabytes,
  MAX_FILE_BYTES,
  MAX_TEXT_BYTES,
  MAX_UNPACKED_BYTES,
} from '@stuti/formats/limits';
import { EXPORT_FORMATS } from '@stuti/types';
import { Command, InvalidArgumentError, Option } from 'commander';
import { runCommand } from '../operations/operator-error';

const FILE_HELP = `
Formats, recognised by content: JSON Lines, ChordPro, OnSong, chords above lyrics,
plain text, OpenLyrics, OpenSong, SongSelect, VideoPsalm and OpenLP's songs.sqlite.

Limits: ${formatMegabytes(MAX_TEXT_BYTES)} for a text or XML file, ${formatMegabytes(MAX_FILE_BYTES)} for a database, songbook or zip,
and ${formatMegabytes(MAX_UNPACKED_BYTES)} for an unpacked zip. JSON Lines may be of any size.

Exit status: 1 if a file or song had an error or no song was found, else 0.
The other files are still read after an error.`;

function parseLanguage(text: string): string {
  const code = readLanguageCode(text);
  if (!code) throw new InvalidArgumentError('Use an ISO 639-1 code, such as hi, mr or ne.');
  return code;
}

function parsePermission(text: string): string {
  if (text.trim() === '') throw new InvalidArgumentError('Say who allowed it, and when.');
  return text.trim();
}

const languageOption = new Option(
  '--language <code>',
  'language of the songs whose file and text leave it open',
).argParser(parseLanguage);
const permissionOption = new Option(
  '--permission <text>',
  'record your right to publish songs whose rights are unknown',
).argParser(parsePermission);

const program = new Command('npm run catalog --')
  .description('Import, convert, export and install songs. The database is at DATABASE_URL.')
  .showHelpAfterError('Add --help for usage.');

// Each verb loads its own modules, so that `convert` starts without the database's.
program
  .command('import')
  .description('import song files into the catalog')
  .argument('<path...>', 'files, directories or zips')
  .addOption(permissionOption)
  .addOption(languageOption)
  .addHelpText('after', FILE_HELP)
  .action(async (paths, options) => (await import('./catalog-import')).runImport(paths, options));

program
  .command('convert')
  .description('print song files as JSON Lines; needs no database')
  .argument('<path...>', 'files, directories or zips')
  .addOption(languageOption)
  .addHelpText('after', FILE_HELP)
  .action(async (paths, options) => (await import('./catalog-convert')).runConvert(paths, options));

program
  .command('export')
  .description('write songs, or the whole catalog, as song files')
  .argument('[song-id...]', 'default: every song, hidden ones too')
  .addOption(new Option('--format <name>', 'file format').choices(EXPORT_FORMATS).default('jsonl'))
  .option('-o, --output <path>', 'a new file for jsonl, else a directory (default: stdout)')
  .action(async (songIds, options) =>
    (await import('./catalog-export')).runExport(songIds, options),
  );

program
  .command('collections')
  .description('list the public collections, with their credits and rights')
  .action(async () => (await import('./catalog-collections')).printCollections());

program
  .command('install')
  .description('download public collections and import them')
  .argument('[collection...]', 'default: all the public-domain ones')
  .addOption(permissionOption)
  .action(async (names, options) => (await import('./catalog-install')).runInstall(names, options));

// A reader such as `head` closes the pipe when it has enough.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

await runCommand(() => program.parseAsync());
