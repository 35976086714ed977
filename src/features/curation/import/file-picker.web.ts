import type { PickedFile } from './file-picker-types';

function createPickedFile(file: File): PickedFile {
  return {
    path: file.webkitRelativePath || file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function openFileDialog(
  attributes: { multiple: true } | { webkitdirectory: true },
): Promise<PickedFile[] | null> {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', hidden: true },
    attributes,
  );
  // Safari sends no change event to a detached input.
  document.body.append(input);
  return new Promise<PickedFile[] | null>((resolve) => {
    input.addEventListener('change', () =>
      resolve(Array.from(input.files ?? [], createPickedFile)),
    );
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

export function pickFiles(): Promise<PickedFile[] | null> {
  return openFileDialog({ multiple: true });
}

export function pickDirectory(): Promise<PickedFile[] | null> {
  return openFileDialog({ webkitdirectory: true });
}
