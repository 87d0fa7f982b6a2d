import { FILE_EXTENSIONS } from '@apronlog/domain';

import { AppError } from '../../../mobile/errors/AppError.js';

const FILE_MIMES = Object.keys(FILE_EXTENSIONS);
const PHOTO_MIMES = FILE_MIMES.filter((mime) => mime.startsWith('image/'));

function showFileInput(acceptedMimes) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedMimes.join(',');
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Unlike the device's picker, this one returns a photo without re-encoding it. */
export const filePicker = {
  async pickFile(source) {
    const acceptedMimes = source === 'files' ? FILE_MIMES : PHOTO_MIMES;
    const file = await showFileInput(acceptedMimes);
    if (!file) return null;
    if (!acceptedMimes.includes(file.type)) {
      throw new AppError('unsupported_file_type', `Unsupported mime "${file.type}"`);
    }
    return { uri: URL.createObjectURL(file), name: file.name, mime: file.type };
  },
};
