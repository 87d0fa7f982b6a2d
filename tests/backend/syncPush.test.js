import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import {
  buildCreateWrite,
  buildUpdateWrite,
  getWriteContent,
  MAX_BATCH_BYTES,
} from '@apronlog/domain';
import { startTestServer } from '../support/testServer.js';
import { assertError, getIds, getOutcomes, setUpKitchen } from './support/apiClient.js';

const server = await startTestServer();
after(server.stop);

describe('a batch', () => {
  test('gets one result per write, in request order', async () => {
    const { api, buildReadings } = await setUpKitchen(server);
    const writes = buildReadings(500);
    const expectedResults = writes.map(({ id }) => ({ id, status: 'accepted' }));
    assert.deepEqual((await api.pushBatch(writes)).body.results, expectedResults);
  });

  test('keeps text and unknown fields exactly as sent', async () => {
    const { api, buildReading } = await setUpKitchen(server);
    const note = `İşkembe 🍲 <b>"chips"</b> '); DROP TABLE users; \\u0000 $1`;
    const write = buildReading({ note, futureField: { values: [1.5, null, 1e300] } });
    await api.pushBatch([write]);
    assert.deepEqual(getWriteContent((await api.pullAllWrites()).at(-1)), write);
  });

  test('stores an identical repeat once', async () => {
    const { api, setupWrites, buildReading } = await setUpKitchen(server);
    const write = buildReading();
    await api.pushAllWrites([write, write, write], 2);
    assert.deepEqual(getIds(await api.pullAllWrites()), getIds([...setupWrites, write]));
  });

  test('rejects a stored write id with other content', async () => {
    const { api, buildReading } = await setUpKitchen(server);
    const write = buildReading();
    await api.pushBatch([write]);
    const response = await api.pushBatch([{ ...write, payload: { ...write.payload, valueC: 2 } }]);
    assert.deepEqual(getOutcomes(response), ['write_id_reused']);
  });

  test('keeps both of two conflicting edits', async () => {
    const { api, context, fridge } = await setUpKitchen(server);
    const edits = ['Left', 'Right'].map((name) => buildUpdateWrite(context, fridge, { name }));
    await api.pushAllWrites(edits, 1);
    assert.deepEqual((await api.pullAllWrites()).slice(-2).map(getWriteContent), edits);
  });

  test('is refused above 500 writes', async () => {
    const { api, buildReadings } = await setUpKitchen(server);
    const { body } = await api.pushBatch(buildReadings(501)).expect(400);
    assert.equal(body.error.message, 'writes.length must be <= 500, received 501');
  });

  test('is refused above 2 MB', async () => {
    const { api } = await setUpKitchen(server);
    assertError(await api.pushBatch(['a'.repeat(MAX_BATCH_BYTES)]), 413, 'request_too_large');
  });
});

describe('a write between two valid ones', async () => {
  const { api, kitchen, context, fridge, buildReading } = await setUpKitchen(server);
  const formerCook = kitchen.updateRecord(kitchen.addStaff(), { active: false });
  const formerManager = kitchen.updateRecord(kitchen.addStaff({ role: 'manager' }), {
    role: 'staff',
  });
  const reading = kitchen.addReading(fridge, 3, { now: '2027-01-01T10:00:00.000Z' });
  await api.pushAllWrites(kitchen.writes);

  const buildReadingBy = (staffId) => ({ ...buildReading({ staffId }), staffId });
  const buildRenameBy = (staffId) =>
    buildUpdateWrite({ ...context, staffId }, fridge, { name: 'A' });
  const buildEditAt = (now) => buildUpdateWrite({ ...context, now }, reading, { valueC: 4 });

  for (const [description, write, expectedOutcome] of [
    ['is null', null, 'invalid_write'],
    ['has an unknown table', { ...buildReading(), table: 'users' }, 'invalid_write'],
    ['has a NUL character', buildReading({ note: 'a\0' }), 'invalid_write'],
    ['has a lone surrogate', buildReading({ note: '\uD83C' }), 'invalid_write'],
    ['has a NUL character in a key', buildReading({ 'a\0': 1 }), 'invalid_write'],
    ['has an unknown author', buildReadingBy(randomUUID()), 'unknown_staff'],
    ['has an unknown parent', { ...buildReading(), parentIds: [randomUUID()] }, 'unknown_parent'],
    ['names unknown equipment', buildReading({ equipmentId: randomUUID() }), 'unknown_equipment'],
    ['marks 5.0 as in range for a fridge', buildReading({ valueC: 5 }), 'in_range_mismatch'],
    ['is configuration from a cook', buildRenameBy(formerCook.id), 'manager_required'],
    [
      'changes an equipment kind',
      buildUpdateWrite(context, fridge, { kind: 'freezer' }),
      'immutable_field',
    ],
    ['edits a log after 16 minutes', buildEditAt('2027-01-01T10:16:00.000Z'), 'edit_not_allowed'],
    ['edits a log after 15 minutes', buildEditAt('2027-01-01T10:15:00.000Z'), 'accepted'],
    ['is configuration from a former manager', buildRenameBy(formerManager.id), 'accepted'],
    ['has a deactivated author', buildReadingBy(formerCook.id), 'accepted'],
    [
      'arrives years late',
      { ...buildReading(), createdAt: '2020-01-01T10:00:00.000Z' },
      'accepted',
    ],
  ]) {
    test(`is "${expectedOutcome}" when it ${description}`, async () => {
      const response = await api.pushBatch([buildReading(), write, buildReading()]);
      assert.deepEqual(getOutcomes(response), ['accepted', expectedOutcome, 'accepted']);
    });
  }
});

describe('a correction of a stored reading, alone in its batch,', () => {
  for (const [changes, expectedOutcome] of [
    [{ valueC: 9, inRange: false }, 'accepted'],
    [{ valueC: 9, inRange: true }, 'in_range_mismatch'],
  ]) {
    test(`is "${expectedOutcome}" with changes ${JSON.stringify(changes)}`, async () => {
      const { api, context, buildReading } = await setUpKitchen(server);
      const readingWrite = buildReading();
      await api.pushAllWrites([readingWrite]);
      const correctionWrite = buildCreateWrite(context, 'corrections', {
        targetTable: 'temperatureReadings',
        targetId: readingWrite.payload.id,
        changes,
        reason: 'Misread',
      });
      assert.deepEqual(getOutcomes(await api.pushBatch([correctionWrite])), [expectedOutcome]);
    });
  }
});

describe('record_versions', () => {
  for (const statement of [
    "UPDATE record_versions SET payload = '{}'",
    'DELETE FROM record_versions',
    'TRUNCATE record_versions',
  ]) {
    test(`refuses ${statement}`, async () => {
      await setUpKitchen(server);
      await assert.rejects(server.pool.query(statement), /append-only/);
    });
  }
});
