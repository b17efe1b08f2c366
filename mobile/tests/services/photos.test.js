import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { photos } from '../../src/services/photos.js';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width, height) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///output.jpg' }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [2048, 1000, []],
])('limits the long edge of a %d × %d photo to 2048 px', async (width, height, expectedCalls) => {
  const { context } = mockImage(width, height);

  await photos.compressPhoto('file:///input.heic');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('encodes a small photo again, as a JPEG of quality 0.8', async () => {
  const { image } = mockImage(640, 480);

  expect(await photos.compressPhoto('file:///input.jpg')).toBe('file:///output.jpg');
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('frees the bitmap when saving fails', async () => {
  const { image } = mockImage(640, 480);
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(photos.compressPhoto('file:///input.jpg')).rejects.toThrow('No space left');
  expect(image.release).toHaveBeenCalled();
});

test.each([
  [null, []],
  [[{ uri: 'first' }, { uri: 'second' }], ['first']],
])('returns at most the limit of the picked assets %j', async (assets, expectedUris) => {
  launchImageLibraryAsync.mockResolvedValue({ assets });

  expect(await photos.pickFromLibrary(1)).toEqual(expectedUris);
});
