export interface PickedFile {
  /** The file's name, after the names of the picked directory and its subdirectories. */
  path: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}
