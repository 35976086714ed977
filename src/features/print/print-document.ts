import escapeHtml from 'escape-html';
import { createPrintCss } from './print-styles';
import type { PrintContent } from './print-types';
import { renderParagraph, renderSong, type MarkupOptions } from './song-markup';

/** A complete HTML page that needs no connection. */
export async function createPrintDocument(
  { title, subtitle, items }: PrintContent,
  options: MarkupOptions,
): Promise<string> {
  const isSingleSong = items.length === 1 && items[0].song.title === title;
  const header = isSingleSong
    ? ''
    : `<header><h1>${escapeHtml(title)}</h1>${renderParagraph('details', subtitle)}</header>`;
  const songs = items.map((item, index) =>
    renderSong(item, isSingleSong ? null : index + 1, options),
  );
  const markup = header + songs.join('\n');
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${await createPrintCss(markup)}</style>
</head>
<body class="script-latin ${options.showsChords ? 'chord-sheet' : 'lyric-sheet'}">${markup}</body>
</html>`;
}
