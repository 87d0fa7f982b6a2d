import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

export function computeFileKey(bytes) {
  return bytesToHex(sha256(new Uint8Array(bytes)));
}

export function getFilePath({ kitchenId, fileKey }) {
  return `${kitchenId}/${fileKey}`;
}

export function filterKitchenPaths(paths, kitchenId) {
  return paths.filter((path) => path.startsWith(`${kitchenId}/`));
}
