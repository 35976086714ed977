export interface PickedFile {
  /** The file's name, after the names of the picked folder and its subfolders. */
  path: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}
