import { fileURLToPath } from 'node:url';
import Share from 'react-native-share';

import { sharing } from './sharing';

const mockFiles = new Map();

jest.mock('react-native-file-access', () => {
  const listFiles = (directory) => [...mockFiles.keys()].filter((key) => key.startsWith(directory));

  return {
    Dirs: { CacheDir: '/cache' },
    FileSystem: {
      exists: async (directory) => listFiles(directory).length > 0,
      unlink: async (directory) => listFiles(directory).forEach((key) => mockFiles.delete(key)),
      mkdir: async () => {},
      writeFile: async (filePath, content) => mockFiles.set(filePath, content),
    },
  };
});

// The user dismisses every sheet, which the library rejects unless failOnCancel is false.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  }),
}));

const TRIP = { fileName: 'Öland.gpx', mimeType: 'application/gpx+xml', content: '<gpx>Å</gpx>' };

function getSharedPath() {
  return fileURLToPath(Share.open.mock.lastCall[0].url);
}

afterEach(() => mockFiles.clear());

describe('shareFile', () => {
  it('shares a file that holds the content', async () => {
    await sharing.shareFile(TRIP);

    expect(mockFiles.get(getSharedPath())).toBe(TRIP.content);
  });

  it('passes the MIME type, which Android cannot derive from .gpx', async () => {
    await sharing.shareFile(TRIP);

    expect(Share.open.mock.lastCall[0].type).toBe('application/gpx+xml');
  });

  it.each(['Öland.gpx', 'Week #2? 100%.gpx'])('keeps the file name %s', async (fileName) => {
    await sharing.shareFile({ ...TRIP, fileName });

    expect(getSharedPath()).toBe(`/cache/shared/${fileName}`);
  });

  it('keeps a name with a slash inside the share directory', async () => {
    await sharing.shareFile({ ...TRIP, fileName: 'Öland/Småland.gpx' });

    expect(getSharedPath()).toBe('/cache/shared/Öland-Småland.gpx');
  });

  it('deletes the previously shared file', async () => {
    await sharing.shareFile({ ...TRIP, fileName: 'account.json' });

    await sharing.shareFile(TRIP);

    expect([...mockFiles.keys()]).toEqual(['/cache/shared/Öland.gpx']);
  });

  it('resolves when the user dismisses the sheet', async () => {
    await expect(sharing.shareFile(TRIP)).resolves.toBeUndefined();
  });
});

describe('shareText', () => {
  it('shares the text as the message', async () => {
    await sharing.shareText('Ales stenar');

    expect(Share.open.mock.lastCall[0].message).toBe('Ales stenar');
  });

  it('resolves when the user dismisses the sheet', async () => {
    await expect(sharing.shareText('Ales stenar')).resolves.toBeUndefined();
  });
});

describe('deleteSharedFiles', () => {
  it('leaves no shared file', async () => {
    await sharing.shareFile(TRIP);

    await sharing.deleteSharedFiles();

    expect(mockFiles.size).toBe(0);
  });
});
