export interface PickedFile {
  /** For display only: a phone's picker does not always reveal the real name. */
  name: string;
  /** Known before reading, so that an oversized file is refused at once. */
  sizeBytes: number;
  readText: () => Promise<string>;
  readBytes: () => Promise<Uint8Array>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface Files {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Writes a temporary file and opens the share sheet. Resolves to false when the user cancels. */
  shareFile: (file: TextFile) => Promise<boolean>;
  deleteTemporaryFiles: () => Promise<void>;
}
