import { createHash, randomUUID } from 'node:crypto';
import {
  buildStaffDeactivationWrites,
  createRecordSet,
  evaluateBatch,
  parseBatch,
} from '@apronlog/domain';
import { createErrorResponse } from './responses.js';

const PAGE_WRITE_COUNT = 2000;

function storeBatch(account, writes) {
  const { kitchenId, userId: ownerUserId, writes: storedWrites } = account;
  const { results, newWrites } = evaluateBatch(parseBatch(writes), {
    kitchenId,
    ownerUserId,
    storedWrites,
  });
  const receivedAt = new Date().toISOString();
  for (const write of newWrites)
    storedWrites.push({ ...write, sequence: storedWrites.length + 1, receivedAt });
  return results;
}

function enforceStaffLimit(account) {
  if (account.entitlement.plan !== 'lite') return;
  const context = { staffId: account.userId, now: new Date().toISOString(), createId: randomUUID };
  storeBatch(account, buildStaffDeactivationWrites(context, createRecordSet(account.writes)));
}

/** The authenticated routes of the in-memory server. Writes pass the real server's checks. */
export const kitchenRoutes = {
  'POST /sync'({ account, body }) {
    const results = storeBatch(account, body.writes);
    enforceStaffLimit(account);
    return { status: 200, data: { results } };
  },
  'GET /sync'({ account, params }) {
    const startIndex = Number(params.since ?? 0);
    const writes = account.writes.slice(startIndex, startIndex + PAGE_WRITE_COUNT);
    const endIndex = startIndex + writes.length;
    const { entitlement } = account;
    const hasMore = endIndex < account.writes.length;
    return {
      status: 200,
      data: {
        writes,
        cursor: String(endIndex),
        hasMore,
        entitlement,
        serverTime: new Date().toISOString(),
      },
    };
  },
  async 'POST /files'({ account, body }) {
    const [blob] = body.getAll('file');
    const bytes = new Uint8Array(await blob.arrayBuffer());
    const fileKey = createHash('sha256').update(bytes).digest('hex');
    account.files.set(fileKey, { bytes, mime: blob.type });
    return { status: 201, data: { fileKey } };
  },
  'GET /files/:fileKey'({ account, url }) {
    const file = account.files.get(url.split('/').at(-1));
    if (!file) return createErrorResponse(404, 'not_found');
    return { status: 200, headers: { 'content-type': file.mime }, data: file.bytes };
  },
  'POST /billing/purchases'({ account, body }) {
    account.entitlement = {
      ...account.entitlement,
      plan: body.receipt.replace('dev-receipt:', ''),
    };
    enforceStaffLimit(account);
    return { status: 200, data: { entitlement: account.entitlement } };
  },
};
