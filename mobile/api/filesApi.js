const TRANSFER_TIMEOUT_MS = 180_000;

export function postFile(client, { fileKey, uploadPart }) {
  const formData = new FormData();
  formData.append('file', uploadPart);
  return client.sendRequest({
    method: 'POST',
    url: '/files',
    data: formData,
    // Without it, axios labels a React Native form as URL-encoded and Android refuses to send it.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
    isExpectedResponse: ({ data }) => data?.fileKey === fileKey,
  });
}

export async function getFileBytes(client, { fileKey, mime }) {
  const buffer = await client.sendRequest({
    method: 'GET',
    url: `/files/${fileKey}`,
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
    isExpectedResponse: ({ headers }) => headers['content-type']?.startsWith(mime),
  });
  return new Uint8Array(buffer);
}
