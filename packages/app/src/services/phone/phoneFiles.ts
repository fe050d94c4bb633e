import type { Files, PickedFile, TextFile } from '../files';

import * as fs from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import Share from 'react-native-share';

const TEMPORARY_DIRECTORY = `${fs.CachesDirectoryPath}/transfers`;

async function deleteTemporaryFiles(): Promise<void> {
  if (await fs.exists(TEMPORARY_DIRECTORY)) await fs.unlink(TEMPORARY_DIRECTORY);
}

async function createTemporaryPath(name: string): Promise<string> {
  const path = `${TEMPORARY_DIRECTORY}/${name}`;
  await fs.mkdir(TEMPORARY_DIRECTORY);
  if (await fs.exists(path)) await fs.unlink(path);
  return path;
}

/** iOS returns an opaque bookmark, and many Android providers an opaque id. Neither ends in a file extension. */
function getFileName(uri: string): string {
  const lastSegment = decodeURIComponent(uri).replace(/.*[/:]/, '');
  return /\.\w+$/.test(lastSegment) ? lastSegment : 'Selected file';
}

async function pickFile(): Promise<PickedFile | null> {
  const [uri] = await fs.pickFile();
  if (!uri) return null;
  // `stat` cannot resolve every Android content URI, so the size is read from a local copy.
  const path = await createTemporaryPath('picked');
  await fs.copyFile(uri, path);
  return {
    name: getFileName(uri),
    sizeBytes: (await fs.stat(path)).size,
    readText: () => fs.readFile(path, 'utf8'),
    readBytes: () => fs.readFile(path, 'base64').then(toByteArray),
  };
}

async function shareFile({ name, mimeType, content }: TextFile): Promise<boolean> {
  const path = await createTemporaryPath(name);
  await fs.writeFile(path, content, 'utf8');
  const result = await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  return result.success;
}

export const phoneFiles: Files = { pickFile, shareFile, deleteTemporaryFiles };
