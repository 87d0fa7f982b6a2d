import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getSupplierSuggestions } from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';
import { addDelivery } from '../support/fixtures.js';

function createSuppliedKitchen() {
  const kitchen = createTestKitchen();
  kitchen.createRecord('contacts', { type: 'supplier', name: 'Anadolu Gıda' });
  kitchen.createRecord('contacts', { type: 'supplier', name: 'Bay Fish' });
  kitchen.createRecord('contacts', { type: 'contact', name: 'Pest control' });
  for (const supplier of ['bay  fish', 'Hill Dairy']) addDelivery(kitchen, { supplier });
  return kitchen;
}

describe('getSupplierSuggestions', () => {
  it('lists each supplier once, the most recent delivery first', () => {
    const { recordSet } = createSuppliedKitchen();
    assert.deepEqual(getSupplierSuggestions(recordSet), ['Hill Dairy', 'Bay Fish', 'Anadolu Gıda']);
  });

  it('filters by the typed text', () => {
    const { recordSet } = createSuppliedKitchen();
    assert.deepEqual(getSupplierSuggestions(recordSet, 'GIDA'), ['Anadolu Gıda']);
  });
});
