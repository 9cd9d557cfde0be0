import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { deviceFileService } from '@/lib/services/device/deviceFileService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sharedFile = {
  name: 'checkins-2026-06-03.json',
  mimeType: 'application/json',
  content: '{"note":"😴"}',
};
const getCachedFile = () => new File(Paths.cache, 'exports', sharedFile.name);

beforeEach(() => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
});

test('keeps the file in the cache after sharing', async () => {
  await deviceFileService.shareFile(sharedFile);

  expect(await getCachedFile().text()).toBe(sharedFile.content);
});

test('deletes the previous export at the next one', async () => {
  await deviceFileService.shareFile(sharedFile);

  await deviceFileService.shareFile({ ...sharedFile, name: 'checkins-2026-06-04.json' });

  expect(getCachedFile().exists).toBe(false);
});

test('deletes the shared files on request', async () => {
  await deviceFileService.shareFile(sharedFile);

  await deviceFileService.deleteSharedFiles();

  expect(getCachedFile().exists).toBe(false);
});

if (Platform.OS === 'ios') {
  test.each([
    ['sharedAction', 'shared'],
    ['dismissedAction', 'cancelled'],
  ] as const)('reports %s as %s', async (action, expected) => {
    jest.mocked(Share.share).mockResolvedValue({ action });

    expect(await deviceFileService.shareFile(sharedFile)).toBe(expected);
    expect(Share.share).toHaveBeenLastCalledWith({ url: getCachedFile().uri });
  });
} else {
  test('shares through expo-sharing with an unknown outcome', async () => {
    expect(await deviceFileService.shareFile(sharedFile)).toBe('unknown');
    expect(shareAsync).toHaveBeenLastCalledWith(getCachedFile().uri, {
      mimeType: 'application/json',
      dialogTitle: sharedFile.name,
    });
  });
}

describe('pickJsonFile', () => {
  function arrangePickedFile() {
    const file = new File(Paths.cache, 'picked.json');
    file.create({ overwrite: true });
    file.write('{}');
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });
    return file;
  }

  test('resolves to null on a cancel', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

    expect(await deviceFileService.pickJsonFile()).toBeNull();
  });

  test('gives the size and the text', async () => {
    arrangePickedFile();

    const pickedFile = await deviceFileService.pickJsonFile();

    expect([pickedFile.sizeBytes, await pickedFile.readText()]).toEqual([2, '{}']);
  });

  test('deletes the copy on iOS and never the original on Android', async () => {
    const file = arrangePickedFile();

    await (await deviceFileService.pickJsonFile()).release();

    expect(file.exists).toBe(Platform.OS === 'android');
  });
});
