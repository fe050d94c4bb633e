import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { phoneFiles } from './phoneFiles';

// Neither library ships a Jest mock.
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: () => Promise.resolve(true),
  stat: () => Promise.resolve({ size: 3 }),
  readFile: () => Promise.resolve('AQL/'),
  pickFile: jest.fn(),
  copyFile: jest.fn(),
  writeFile: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

const TEXT_FILE = { name: 'backup.json', mimeType: 'application/json', content: '{}' };
const openShareSheet = jest.spyOn(Share, 'open');

function pickUris(...uris: string[]) {
  jest.mocked(fs.pickFile).mockResolvedValue(uris);
  return phoneFiles.pickFile();
}

beforeEach(() => jest.clearAllMocks());

describe('phoneFiles', () => {
  it('resolves to null when the picker is cancelled', async () => {
    await expect(pickUris()).resolves.toBeNull();
  });

  it.each([
    ['content://com.android.externalstorage.documents/document/primary%3ADownload%2Fmy%20trades.csv', 'my trades.csv'],
    ['content://com.android.providers.downloads.documents/document/msf%3A1042', 'Selected file'],
    ['bookmark://Ym9va/AgAAAAABBA+AAAA==', 'Selected file'],
  ])('names %s "%s"', async (uri, name) => {
    await expect(pickUris(uri)).resolves.toMatchObject({ name });
  });

  it('decodes the bytes of a picked file', async () => {
    const file = await pickUris('bookmark://Ym9vaw==');

    expect([...(await file!.readBytes())]).toEqual([1, 2, 255]);
  });

  it('shares a file that it wrote to the cache directory', async () => {
    openShareSheet.mockResolvedValue({ success: true, message: '' });
    await phoneFiles.shareFile(TEXT_FILE);

    expect(fs.writeFile).toHaveBeenCalledWith('/cache/transfers/backup.json', '{}', 'utf8');
    expect(openShareSheet).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'file:///cache/transfers/backup.json' }),
    );
  });

  it('resolves to false when the share sheet is dismissed', async () => {
    openShareSheet.mockResolvedValue({ success: false, message: 'CANCELED', dismissedAction: true });

    await expect(phoneFiles.shareFile(TEXT_FILE)).resolves.toBe(false);
  });

  it('deletes the directory of exported and picked files', async () => {
    await phoneFiles.deleteTemporaryFiles();

    expect(fs.unlink).toHaveBeenCalledWith('/cache/transfers');
  });
});
