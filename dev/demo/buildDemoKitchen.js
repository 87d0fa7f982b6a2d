import { randomUUID } from 'node:crypto';
import {
  buildSetupWrites,
  createSetupDraft,
  EMPTY_RECORD_SET,
  getBusinessDate,
  KITCHEN_DEFAULTS,
} from '@apronlog/domain';
import { DEMO_LOGIN } from './demoLogin.js';

export function buildDemoKitchen({ kitchenId, ownerUserId, now }) {
  const context = {
    staffId: ownerUserId,
    now,
    businessDate: getBusinessDate(now, KITCHEN_DEFAULTS),
    createId: randomUUID,
  };
  const draft = { ...createSetupDraft('takeaway'), name: 'Harbour Grill', ownerName: 'Elif' };
  const writes = buildSetupWrites(context, {
    recordSet: EMPTY_RECORD_SET,
    kitchenId,
    ownerUserId,
    language: 'en',
    draft,
    pin: DEMO_LOGIN.pins.Elif,
  });
  return { writes, files: [] };
}
