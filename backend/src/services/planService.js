import { randomUUID } from 'node:crypto';
import {
  buildStaffDeactivationWrites,
  createRecordSet,
  getEffectivePlan,
  MINUTES_PER_DAY,
  TRIAL_DAY_COUNT,
} from '@apronlog/domain';
import { runInTransaction } from '../database/pool.js';
import { InvalidRequestError } from '../errors/httpErrors.js';
import * as accountRepository from '../repositories/accountRepository.js';
import * as kitchenRepository from '../repositories/kitchenRepository.js';
import * as writeRepository from '../repositories/writeRepository.js';
import { runInKitchenTransaction } from './sessionService.js';

export function getNewTrialEnd() {
  return new Date(Date.now() + TRIAL_DAY_COUNT * MINUTES_PER_DAY * 60_000).toISOString();
}

export function getEntitlement(kitchen, now) {
  return { plan: getEffectivePlan(kitchen, now), trialEndsAt: kitchen.trialEndsAt };
}

/** On Lite, deactivates everyone but the owner. `client` holds the row lock of `kitchen`. */
export async function enforceStaffLimit(client, { id: kitchenId, ownerUserId, plan }) {
  if (plan !== 'lite') return;
  const recordSet = createRecordSet(await writeRepository.findStaffWrites(client, kitchenId));
  const context = { staffId: ownerUserId, now: new Date().toISOString(), createId: randomUUID };
  const writes = buildStaffDeactivationWrites(context, recordSet);
  await writeRepository.appendWrites(client, kitchenId, writes);
}

/** Returns the new entitlement. The plan 'trial' starts a new trial period. */
export async function setPlan(client, lockedKitchen, plan) {
  const trialEndsAt = plan === 'trial' ? getNewTrialEnd() : lockedKitchen.trialEndsAt;
  const kitchen = { ...lockedKitchen, plan, trialEndsAt };
  await kitchenRepository.updatePlan(client, kitchen.id, kitchen);
  await enforceStaffLimit(client, kitchen);
  return getEntitlement(kitchen, new Date().toISOString());
}

/** Returns the new entitlement, or null when no account has `email`. */
export function setPlanByEmail(pool, email, plan) {
  return runInTransaction(pool, async (client) => {
    const account = await accountRepository.lockAccount(client, email);
    if (!account) return null;
    return setPlan(client, await kitchenRepository.findKitchen(client, account.kitchenId), plan);
  });
}

export async function submitPurchase({ pool, receiptVerifier }, session, receipt) {
  const purchase = await receiptVerifier.verifyReceipt({ receipt, kitchenId: session.kitchenId });
  if (!purchase) throw new InvalidRequestError('invalid_receipt', 'receipt failed verification');
  return runInKitchenTransaction(pool, session, (client, kitchen) =>
    setPlan(client, kitchen, purchase.plan),
  );
}
