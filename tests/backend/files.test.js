import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { MAX_FILE_BYTES } from '@apronlog/domain';
import { startTestServer } from '../support/testServer.js';
import { assertError, createPdf, getFileKey, registerApiClient } from './support/apiClient.js';

const server = await startTestServer({ fileQuotaBytes: MAX_FILE_BYTES + 100 });
after(server.stop);

describe('POST /files', () => {
  test('returns the SHA-256 of the bytes', async () => {
    const api = await registerApiClient(server);
    const bytes = createPdf();
    const { body } = await api.uploadFile(bytes).expect(201);
    assert.deepEqual(body, { fileKey: getFileKey(bytes) });
  });

  for (const [description, bytes, expectedStatus, expectedCode] of [
    ['one byte above 10 MB', createPdf(MAX_FILE_BYTES + 1), 413, 'file_too_large'],
    ['HTML with a PDF name', Buffer.from('<html></html>'), 415, 'unsupported_file_type'],
    ['a GIF', Buffer.from('GIF89a'), 415, 'unsupported_file_type'],
    ['an empty file', Buffer.alloc(0), 415, 'unsupported_file_type'],
  ]) {
    test(`refuses ${description}`, async () => {
      const api = await registerApiClient(server);
      assertError(await api.uploadFile(bytes), expectedStatus, expectedCode);
    });
  }

  test('refuses a field that is not named "file"', async () => {
    const { agent } = await registerApiClient(server);
    const response = await agent.post('/files').attach('photo', createPdf(), 'a.pdf');
    assertError(response, 400, 'invalid_request');
  });
});

describe('a kitchen with 100 bytes of quota left', () => {
  const largestFile = createPdf(MAX_FILE_BYTES);

  async function registerNearlyFullKitchen() {
    const api = await registerApiClient(server);
    await api.uploadFile(largestFile).expect(201);
    return api;
  }

  test('cannot add 101 bytes', async () => {
    const api = await registerNearlyFullKitchen();
    assertError(await api.uploadFile(createPdf(101)), 413, 'quota_exceeded');
  });

  test('can repeat an upload', async () => {
    const api = await registerNearlyFullKitchen();
    assert.equal((await api.uploadFile(largestFile)).status, 201);
  });

  test('can add only one of two simultaneous files of 100 bytes', async () => {
    const api = await registerNearlyFullKitchen();
    const responses = await Promise.all([createPdf(100), createPdf(100)].map(api.uploadFile));
    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 413]);
  });
});

describe('GET /files/:fileKey', () => {
  for (const [mime, header] of [
    ['application/pdf', '%PDF-1.7'],
    ['image/jpeg', '\xFF\xD8\xFF\xE0\0\x10JFIF'],
    ['image/png', `\x89PNG\r\n\x1A\n\0\0\0\rIHDR${'\0'.repeat(21)}IDAT`],
    ['image/webp', 'RIFF\0\0\0\0WEBPVP8 '],
    ['image/heic', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
  ]) {
    test(`returns ${mime} content with that type`, async () => {
      const api = await registerApiClient(server);
      const bytes = Buffer.from(header, 'latin1');
      const { fileKey } = (await api.uploadFile(bytes).expect(201)).body;
      const response = await api.downloadFile(fileKey);
      assert.deepEqual([response.type, response.body], [mime, bytes]);
    });
  }

  test('reports an unknown key', async () => {
    const api = await registerApiClient(server);
    assertError(await api.downloadFile('0'.repeat(64)), 404, 'not_found');
  });
});
