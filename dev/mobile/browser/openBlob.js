import { AppError } from '../../../mobile/errors/AppError.js';

export function openBlob(blob) {
  const openedWindow = window.open(URL.createObjectURL(blob), '_blank');
  if (!openedWindow) throw new AppError('sharing_unavailable', 'window.open was blocked');
}
