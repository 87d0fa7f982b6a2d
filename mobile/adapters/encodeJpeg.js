import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { AppError } from '../errors/AppError.js';

// About 200 dots per inch for a photo of an A4 page.
const MAX_SIDE_PIXELS = 2400;
const JPEG_QUALITY = 0.8;

async function decodeImage(context, uri) {
  try {
    return await context.renderAsync();
  } catch (cause) {
    throw new AppError('unsupported_file_type', `Cannot decode the image at ${uri}`, { cause });
  }
}

/** Returns the URI of an upright JPEG copy without metadata. Never enlarges the image. */
export async function encodeJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects = [context];
  try {
    let image = await decodeImage(context, uri);
    nativeObjects.push(image);
    const longerSide = image.width >= image.height ? 'width' : 'height';
    if (image[longerSide] > MAX_SIDE_PIXELS) {
      image = await context.resize({ [longerSide]: MAX_SIDE_PIXELS }).renderAsync();
      nativeObjects.push(image);
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
  } finally {
    // A decoded photo holds tens of megabytes until it is released or garbage-collected.
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
