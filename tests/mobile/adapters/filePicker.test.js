import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { filePicker } from '@/adapters/filePicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const buildResult = (asset) => ({ canceled: false, assets: [{ uri: 'file:///picked', ...asset }] });

function mockDecodedImage(size) {
  const image = {
    ...size,
    saveAsync: async ({ format }) => ({ uri: `file:///encoded.${format}` }),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

beforeEach(() => {
  jest.resetAllMocks();
  mockDecodedImage({ width: 800, height: 600 });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(buildResult({ fileName: null }));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildResult({ fileName: 'IMG_7.HEIC' }));
  getDocumentAsync.mockResolvedValue(buildResult({ name: 'Scan.png', mimeType: 'image/png' }));
});

test.each([
  ['camera', 'IMG.jpg'],
  ['photos', 'IMG_7.jpg'],
  ['files', 'Scan.jpg'],
])('re-encodes a photo from %s as JPEG', async (source, name) => {
  expect(await filePicker.pickFile(source)).toEqual({
    uri: 'file:///encoded.jpeg',
    name,
    mime: 'image/jpeg',
  });
});

test.each([
  ['camera', ImagePicker.launchCameraAsync],
  ['photos', ImagePicker.launchImageLibraryAsync],
  ['files', getDocumentAsync],
])('returns null when the %s picker is cancelled', async (source, launchPicker) => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile(source)).toBeNull();
});

test.each([
  [{ width: 4032, height: 3024 }, { width: 2400 }],
  [{ width: 3024, height: 4032 }, { height: 2400 }],
])('resizes a photo of %j to %j', async (size, expectedSize) => {
  const { context } = mockDecodedImage(size);

  await filePicker.pickFile('photos');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small photo', async () => {
  const { context } = mockDecodedImage({ width: 800, height: 600 });

  await filePicker.pickFile('photos');

  expect(context.resize).not.toHaveBeenCalled();
});

test('releases the decoded photo', async () => {
  const { image } = mockDecodedImage({ width: 800, height: 600 });

  await filePicker.pickFile('photos');

  expect(image.release).toHaveBeenCalled();
});

test.each([{ name: 'Certificate', mimeType: 'application/pdf' }, { name: 'Certificate.PDF' }])(
  'returns the PDF %j unchanged',
  async (asset) => {
    getDocumentAsync.mockResolvedValue(buildResult(asset));

    expect(await filePicker.pickFile('files')).toEqual({
      uri: 'file:///picked',
      name: asset.name,
      mime: 'application/pdf',
    });
  },
);

test('maps a file that is neither a PDF nor a decodable image to unsupported_file_type', async () => {
  getDocumentAsync.mockResolvedValue(buildResult({ name: 'Menu.docx' }));
  mockDecodedImage().context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(filePicker.pickFile('files')).rejects.toMatchObject({
    code: 'unsupported_file_type',
  });
});

test('maps a denied camera permission to camera_permission_denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(filePicker.pickFile('camera')).rejects.toMatchObject({
    code: 'camera_permission_denied',
  });
});

test('maps a storage permission denied at camera launch to camera_permission_denied', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  await expect(filePicker.pickFile('camera')).rejects.toMatchObject({
    code: 'camera_permission_denied',
  });
});
