import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

import type { SharedFile, Sharing } from '../types';

// react-native-share's Android file provider can serve any file under the cache directory.
const SHARE_DIRECTORY = `${Dirs.CacheDir}/shared`;

async function deleteSharedFiles(): Promise<void> {
  if (await FileSystem.exists(SHARE_DIRECTORY)) {
    await FileSystem.unlink(SHARE_DIRECTORY);
  }
}

async function shareText(text: string): Promise<void> {
  await Share.open({ message: text, failOnCancel: false });
}

/**
 * Shares a real file, because Android derives the extension of a data URL from its MIME type
 * and would name a GPX file "trip.null".
 */
async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const baseName = fileName.replaceAll('/', '-');

  // On Android, the receiving app reads the file after Share.open has resolved, so each file
  // is deleted only by the next share.
  await deleteSharedFiles();
  await FileSystem.mkdir(SHARE_DIRECTORY);
  await FileSystem.writeFile(`${SHARE_DIRECTORY}/${baseName}`, content);

  await Share.open({
    url: `file://${encodeURI(SHARE_DIRECTORY)}/${encodeURIComponent(baseName)}`,
    type: mimeType,
    failOnCancel: false,
  });
}

export const sharing: Sharing = { shareText, shareFile, deleteSharedFiles };
