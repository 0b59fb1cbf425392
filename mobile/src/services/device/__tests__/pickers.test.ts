import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { prepareFiles } from '@/services/device/picked-file';
import { chooseFiles } from '@/services/device/pickers';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  CameraType: {},
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const heic = (brand: string) => `\0\0\0\x18ftyp${brand}\0\0\0\0mif1heic`;

function cached(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return { uri: file.uri, fileName: name };
}

async function pickPhotos(assets: object[], granted = true) {
  jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted } as any);
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ assets } as any);
  const chosen = await chooseFiles('photos', { photosOnly: true, limit: 3 });
  return chosen === 'denied' ? chosen : prepareFiles(chosen, true);
}

test('photo access is asked for on iOS only, since Android’s picker needs none', async () => {
  expect(await pickPhotos([], false)).toEqual(Platform.OS === 'ios' ? 'denied' : { files: [], refused: [] });
});

test.each(['heic', 'heix', 'mif1'])('a %s photo is known by its content, shrunk and sent as JPEG', async (brand) => {
  const { uri } = cached('small.jpg', 'jpeg');
  const image = { width: 3000, height: 4000, saveAsync: async () => ({ uri }), release: jest.fn() };
  const context: any = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);

  expect(await pickPhotos([cached('IMG_1.png', heic(brand))])).toEqual({
    files: [{ uri, name: 'IMG_1.jpg', mimeType: 'image/jpeg', sizeBytes: 4, reencoded: true }],
    refused: [],
  });
  expect(context.resize).toHaveBeenCalledWith({ width: 1800, height: 2400 });
  expect(context.release).toHaveBeenCalled();
  expect(new File(Paths.cache, 'IMG_1.png').exists).toBe(false);
});

test('a refused or unreadable file doesn’t cost the others', async () => {
  const photo = cached('a.heic', heic('heic'));
  expect(await pickPhotos([cached('b.jpg', '%PDF-1.4'), { uri: `${photo.uri}.gone` }, photo])).toMatchObject({
    files: [{ name: expect.stringMatching(/^a\./) }],
    refused: [{ reason: 'not_photo', name: 'b.jpg' }, { reason: 'unreadable' }],
  });
  expect(new File(Paths.cache, 'b.jpg').exists).toBe(false);
});

test('a refused file outside the cache is the owner’s own, and stays', async () => {
  const original = new File(Paths.document, 'notes.jpg');
  original.write('Only text');
  expect(await pickPhotos([{ uri: original.uri }])).toMatchObject({ refused: [{ reason: 'not_photo' }] });
  expect(original.exists).toBe(true);
});

test('declining the storage that an old Android’s camera asks for is a denial', async () => {
  jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await chooseFiles('camera', { photosOnly: true, limit: 1 })).toBe('denied');
});

test.each(['\r\n\r\n', 'x'.repeat(128)])('a PDF is accepted with bytes before its header', async (prefix) => {
  const { uri } = cached('scan.pdf', `${prefix}%PDF-1.4`);
  const { files } = await prepareFiles([{ uri, name: 'scan.pdf', statedBytes: undefined }], false);
  expect(files).toMatchObject([{ mimeType: 'application/pdf' }]);
});
