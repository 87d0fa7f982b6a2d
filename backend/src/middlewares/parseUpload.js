import { promisify } from 'node:util';
import { MAX_FILE_BYTES } from '@apronlog/domain';
import multer from 'multer';
import { HttpError, InvalidRequestError } from '../errors/httpErrors.js';

const LIMITS = { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 };
const parseMultipart = promisify(multer({ limits: LIMITS }).single('file'));

/** Reads the multipart field `file` into `response.locals.input.bytes`. */
export async function parseUpload(request, response, next) {
  try {
    await parseMultipart(request, response);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') {
      throw new HttpError(413, 'file_too_large', `file must be <= ${MAX_FILE_BYTES} bytes`);
    }
    // Memory storage cannot fail, so the request caused every other error.
    throw new InvalidRequestError('invalid_request', `multipart body is invalid: ${error.message}`);
  }
  if (!request.file) {
    throw new InvalidRequestError('invalid_request', 'multipart field "file" is required');
  }
  response.locals.input = { bytes: request.file.buffer };
  next();
}
