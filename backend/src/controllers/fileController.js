import { FILE_EXTENSIONS } from '@apronlog/domain';
import * as fileService from '../services/fileService.js';

export function createFileController(dependencies) {
  return {
    async uploadFile(request, response) {
      const { session, input } = response.locals;
      const fileKey = await fileService.uploadFile(dependencies, session, input.bytes);
      response.status(201).json({ fileKey });
    },

    async downloadFile(request, response) {
      const { session, input } = response.locals;
      const { mime, bytes } = await fileService.getFile(dependencies.pool, session, input.fileKey);
      response.attachment(`${input.fileKey}.${FILE_EXTENSIONS[mime]}`).type(mime).send(bytes);
    },
  };
}
