import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { extractTextFromImage } from 'expo-text-extractor';

import { createNativeExpiryReader } from './expiryReader';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo-text-extractor', () => ({ extractTextFromImage: jest.fn() }));

const photo = new File(Paths.cache, 'photo.jpg');
const uprightCopy = new File(Paths.cache, 'upright.jpg');
let image;
let context;

const readPhotoText = () => createNativeExpiryReader().readText(photo.uri);

beforeEach(() => {
  photo.write('photo');
  image = {
    saveAsync: jest.fn(async () => {
      uprightCopy.write('upright');
      return { uri: uprightCopy.uri };
    }),
    release: jest.fn(),
  };
  context = { renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReset().mockReturnValue(context);
  extractTextFromImage.mockReset().mockResolvedValue(['Expiry Date', '14/03/2029']);
});

test('joins the recognised blocks with line breaks', async () => {
  expect(await readPhotoText()).toBe('Expiry Date\n14/03/2029');
});

test('recognises the upright copy of the photo', async () => {
  await readPhotoText();

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(photo.uri);
  expect(extractTextFromImage).toHaveBeenCalledWith(uprightCopy.uri);
});

test('deletes its copy and leaves the photo to the caller', async () => {
  await readPhotoText();

  expect(uprightCopy.exists).toBe(false);
  expect(photo.exists).toBe(true);
});

test('rejects and deletes its copy when the recogniser is not ready', async () => {
  extractTextFromImage.mockRejectedValue(new Error('Model not downloaded'));

  await expect(readPhotoText()).rejects.toThrow('Model not downloaded');
  expect(uprightCopy.exists).toBe(false);
});

test('releases the native bitmaps when saving fails', async () => {
  image.saveAsync.mockRejectedValue(new Error('Disk full'));

  await expect(readPhotoText()).rejects.toThrow('Disk full');
  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});
