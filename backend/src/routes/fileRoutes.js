import express from 'express';
import { createFileController } from '../controllers/fileController.js';
import { parseUpload } from '../middlewares/parseUpload.js';
import { validateRequest } from '../middlewares/validateRequest.js';
import { fileParamsSchema } from '../validation/fileSchemas.js';

export function createFileRouter(dependencies) {
  const { uploadFile, downloadFile } = createFileController(dependencies);

  return express
    .Router()
    .post('/', parseUpload, uploadFile)
    .get('/:fileKey', validateRequest('params', fileParamsSchema), downloadFile);
}
