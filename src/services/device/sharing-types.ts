/** "copied" means that the text went to the clipboard, which the caller tells the user. */
export type ShareOutcome = 'shared' | 'copied';

export interface ExportedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}
