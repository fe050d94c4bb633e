import type { Files, PickedFile, TextFile } from '@niyam/app/services/files';

import { convertToPickedFile } from '../fakes/fakeFiles';

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ? convertToPickedFile(input.files[0]) : null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function downloadFile({ name, mimeType, content }: TextFile): Promise<boolean> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve(true);
}

/** A file input stands in for the picker, and a download for the share sheet. */
export const browserFiles: Files = { pickFile, shareFile: downloadFile, deleteTemporaryFiles: () => Promise.resolve() };
