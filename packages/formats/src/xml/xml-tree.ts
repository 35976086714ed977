import { parseXml, XmlElement, XmlError } from '@rgrove/parse-xml';

import { SongFileError } from '../song-file-error';

/** Control characters, which XML forbids, and no-break spaces, which it forbids inside tags. */
const MISPLACED_CHARACTER_PATTERN = /[\0-\x08\v\f\x0e-\x1f\u00a0]/g;

export function parseRootElement(text: string): XmlElement {
  const xml = text.replace(MISPLACED_CHARACTER_PATTERN, ' ');
  const content = xml.trimStart();
  try {
    const resolveUndefinedEntity = (entity: string): string | null =>
      entity === '&nbsp;' ? ' ' : null;
    return parseXml(content, { resolveUndefinedEntity }).root!;
  } catch (error) {
    if (!(error instanceof XmlError)) throw error;
    const skippedLineCount = xml.slice(0, xml.length - content.length).split('\n').length - 1;
    const [reason] = error.message.split(' (line');
    throw new SongFileError(
      'malformed_file',
      `Invalid XML: ${reason}.`,
      error.line + skippedLineCount,
    );
  }
}

/** The lowercase name without its namespace prefix. */
export function getLocalName(element: XmlElement): string {
  return element.name.slice(element.name.indexOf(':') + 1).toLowerCase();
}

/** The elements at a path of names below `parent`. "*" matches any name. */
export function findElements(parent: XmlElement, ...path: string[]): XmlElement[] {
  return path.reduce(
    (elements, name) =>
      elements
        .flatMap(({ children }) => children.filter((child) => child instanceof XmlElement))
        .filter((child) => name === '*' || getLocalName(child) === name),
    [parent],
  );
}
