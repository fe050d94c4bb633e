import type { Files, PickedFile, TextFile } from '@niyam/app/services/files';

export interface FakeFiles extends Files {
  /** The files shared since the last `deleteTemporaryFiles`. */
  sharedFiles: TextFile[];
  /** What the picker returns; null is a cancelled picker. */
  fileToPick: File | null;
}

export function convertToPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readText: () => file.text(),
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export function createFakeFiles(): FakeFiles {
  const fake: FakeFiles = {
    sharedFiles: [],
    fileToPick: null,
    pickFile: () => Promise.resolve(fake.fileToPick && convertToPickedFile(fake.fileToPick)),
    shareFile(file) {
      fake.sharedFiles.push(file);
      return Promise.resolve(true);
    },
    deleteTemporaryFiles() {
      fake.sharedFiles = [];
      return Promise.resolve();
    },
  };
  return fake;
}
