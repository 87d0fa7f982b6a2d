import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { AppError } from '../errors/AppError.js';
import { encodeJpeg } from './encodeJpeg.js';

const PDF_MIME = 'application/pdf';
const IMAGE_OPTIONS = { mediaTypes: ['images'], quality: 1 };
const DEFAULT_PHOTO_NAME = 'IMG';

async function convertPhoto(uri, name) {
  const stem = (name ?? DEFAULT_PHOTO_NAME).replace(/\.[a-z]{3,4}$/i, '');
  return { uri: await encodeJpeg(uri), name: `${stem}.jpg`, mime: 'image/jpeg' };
}

async function launchCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError('camera_permission_denied', 'Camera permission was denied');
  try {
    return await ImagePicker.launchCameraAsync(IMAGE_OPTIONS);
  } catch (cause) {
    // Below API 29, launchCameraAsync also asks for WRITE_EXTERNAL_STORAGE.
    if (cause.code !== 'ERR_USER_REJECTED_PERMISSIONS') throw cause;
    throw new AppError('camera_permission_denied', 'Storage permission was denied', { cause });
  }
}

// The camera's `fileName` is a UUID on Android and null on iOS, so it is not used.
async function pickFromCamera() {
  const { canceled, assets } = await launchCamera();
  return canceled ? null : convertPhoto(assets[0].uri);
}

// The system photo picker runs outside the app, and needs no permission on either platform.
async function pickFromPhotos() {
  const { canceled, assets } = await ImagePicker.launchImageLibraryAsync(IMAGE_OPTIONS);
  return canceled ? null : convertPhoto(assets[0].uri, assets[0].fileName);
}

// A provider may omit `mimeType` or ignore the filter, so the decoder judges whatever is not a PDF.
async function pickFromFiles() {
  const { canceled, assets } = await getDocumentAsync({
    type: [PDF_MIME, 'image/*'],
    copyToCacheDirectory: true,
  });
  if (canceled) return null;
  const [{ uri, name, mimeType }] = assets;
  const isPdf = mimeType === PDF_MIME || /\.pdf$/i.test(name);
  return isPdf ? { uri, name, mime: PDF_MIME } : convertPhoto(uri, name);
}

const PICKERS = { camera: pickFromCamera, photos: pickFromPhotos, files: pickFromFiles };

export const filePicker = { pickFile: (source) => PICKERS[source]() };
