import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createRecordSet, getActiveStaff } from '@apronlog/domain';
import { startTestServer } from '../support/testServer.js';
import { assertError, getOutcomes, registerApiClient, setUpKitchen } from './support/apiClient.js';
import { spawnScript } from './support/childProcess.js';

const server = await startTestServer();
after(server.stop);

async function pullActiveStaffNames(api) {
  return getActiveStaff(createRecordSet(await api.pullAllWrites())).map(({ name }) => name);
}

async function setUpKitchenWithCook(plan) {
  const { account, api, kitchen } = await setUpKitchen(server);
  await api.purchasePlan(plan).expect(200);
  kitchen.addStaff({ name: 'Sam' });
  await api.pushAllWrites(kitchen.writes);
  return { account, api };
}

describe('POST /billing/purchases', () => {
  for (const plan of ['trial', 'lite', 'pro', 'expired']) {
    test(`sets the plan "${plan}"`, async () => {
      const api = await registerApiClient(server);
      const { body } = await api.purchasePlan(plan).expect(200);
      assert.deepEqual([body.entitlement.plan, await api.getPlan()], [plan, plan]);
    });
  }

  test('refuses a receipt that fails verification', async () => {
    const api = await registerApiClient(server);
    assertError(await api.purchasePlan('gold'), 400, 'invalid_receipt');
  });
});

describe('the plan', () => {
  test('expires when the trial ends', async () => {
    const { account, api } = await setUpKitchen(server);
    await server.pool.query(
      "UPDATE kitchens SET trial_ends_at = trial_ends_at - interval '720 hours' WHERE id = $1",
      [account.kitchenId],
    );
    assert.equal(await api.getPlan(), 'expired');
  });

  test('does not change through a kitchen write', async () => {
    const { api } = await setUpKitchen(server, { plan: 'pro' });
    assert.equal(await api.getPlan(), 'trial');
  });

  test('does not reject a write when it has expired', async () => {
    const { api, buildReading } = await setUpKitchen(server);
    await api.purchasePlan('expired');
    assert.deepEqual(getOutcomes(await api.pushBatch([buildReading()])), ['accepted']);
  });
});

describe('extra staff', () => {
  test('stay active on Pro', async () => {
    const { api } = await setUpKitchenWithCook('pro');
    assert.deepEqual(await pullActiveStaffNames(api), ['Elif', 'Sam']);
  });

  test('are deactivated by a downgrade to Lite', async () => {
    const { api } = await setUpKitchenWithCook('pro');
    await api.purchasePlan('lite');
    assert.deepEqual(await pullActiveStaffNames(api), ['Elif']);
  });

  test('are accepted and then deactivated on Lite', async () => {
    const { api } = await setUpKitchenWithCook('lite');
    assert.deepEqual(await pullActiveStaffNames(api), ['Elif']);
  });

  test("are deactivated in the owner's name", async () => {
    const { account, api } = await setUpKitchenWithCook('lite');
    const { staffId, payload } = (await api.pullAllWrites()).at(-1);
    assert.deepEqual([staffId, payload.active], [account.userId, false]);
  });

  test('are not deactivated twice', async () => {
    const { api } = await setUpKitchenWithCook('lite');
    const cursor = await api.getCursor();
    await api.purchasePlan('lite');
    assert.deepEqual(await api.pullAllWrites(cursor), []);
  });
});

describe('set-plan script', () => {
  function runSetPlan(testContext, scriptArguments) {
    const env = { DATABASE_URL: server.database.databaseUrl };
    return spawnScript(testContext, 'backend/src/scripts/setPlan.js', env, scriptArguments).exit;
  }

  test('downgrades the account, whatever the letter case', async (testContext) => {
    const { account, api } = await setUpKitchenWithCook('pro');
    const { exitCode } = await runSetPlan(testContext, [account.email.toUpperCase(), 'Lite']);
    assert.deepEqual(
      [exitCode, await api.getPlan(), await pullActiveStaffNames(api)],
      [0, 'lite', ['Elif']],
    );
  });

  for (const [description, scriptArguments, expectedMessage] of [
    ['an unknown email', ['a@example.test', 'pro'], 'no account has email a@example.test'],
    [
      'an unknown plan',
      ['a@example.test', 'gold'],
      'plan must be one of trial, pro, lite, expired, received gold',
    ],
    [
      'missing arguments',
      [],
      'Usage: npm run set-plan --workspace backend -- <email> <trial|pro|lite|expired>',
    ],
  ]) {
    test(`fails for ${description}`, async (testContext) => {
      const { exitCode, stderr } = await runSetPlan(testContext, scriptArguments);
      assert.deepEqual([exitCode, stderr.trim()], [1, expectedMessage]);
    });
  }
});
