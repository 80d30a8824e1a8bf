import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { pickPhotos } from '../src/device/photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockLibraryPhoto(size) {
  const saveAsync = async ({ format }) => ({ uri: `file:///shrunk.${format}` });
  const context = {
    resize: () => context,
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///photo.heic' }],
  });
}

test('a large HEIC photo becomes a JPEG of at most 1,600 px', async () => {
  mockLibraryPhoto({ width: 3024, height: 4032 });
  expect(await pickPhotos('library', 'message')).toEqual({
    photos: [{ uri: 'file:///shrunk.jpeg', width: 1200, height: 1600 }],
  });
});

test('a small photo is not enlarged', async () => {
  mockLibraryPhoto({ width: 300, height: 200 });
  expect((await pickPhotos('library', 'message')).photos).toMatchObject([{ width: 300 }]);
});

test('cancelling gives no photos', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhotos('library', 'profile')).toEqual({ photos: [] });
});

test('a refused camera permission is reported', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await pickPhotos('camera', 'profile')).toEqual({ failure: 'cameraDenied' });
});

test('a file that the picker cannot read is reported', async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValue(new Error('Cannot load representation'));
  expect(await pickPhotos('library', 'profile')).toEqual({ failure: 'unreadable' });
});
