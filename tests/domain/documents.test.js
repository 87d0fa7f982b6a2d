import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  buildDocumentWrite,
  getCertificates,
  getDocumentDirectories,
  getDocumentDirectory,
  getRecord,
} from '@apronlog/domain';
import { createTestKitchen } from '../support/testKitchen.js';

const DEFAULT_FIELDS = {
  directoryName: 'Certificates',
  name: 'Report',
  fileKey: 'a'.repeat(64),
  mime: 'application/pdf',
};

function addDocument(kitchen, fields, options) {
  const write = buildDocumentWrite(kitchen.createContext(options), {
    ...DEFAULT_FIELDS,
    ...fields,
  });
  kitchen.appendWrites([write]);
  return getRecord(kitchen.recordSet, 'documents', write.payload.id);
}

describe('document directories', () => {
  it('lists the standard directories, then the custom ones alphabetically', () => {
    const kitchen = createTestKitchen();
    addDocument(kitchen, { directoryName: 'Repairs' });
    addDocument(kitchen, { directoryName: 'Audits' });

    const names = getDocumentDirectories(kitchen.recordSet).map((item) => item.directoryName);

    assert.deepEqual(names, [
      'Chemical safety',
      'Pest control',
      'Certificates',
      'Audits',
      'Repairs',
    ]);
  });

  it('merges the spellings that two devices gave one directory', () => {
    const kitchen = createTestKitchen();
    addDocument(kitchen, { directoryName: 'Gas safety' });
    addDocument(kitchen, { directoryName: 'GAS SAFETY' });

    assert.equal(getDocumentDirectory(kitchen.recordSet, 'gas safety').documents.length, 2);
  });

  it('resolves a Turkish label to the standard directory', () => {
    const { directoryName } = getDocumentDirectory(createTestKitchen().recordSet, 'SERTİFİKALAR');

    assert.equal(directoryName, 'Certificates');
  });

  it('lists documents newest first', () => {
    const kitchen = createTestKitchen();
    const older = addDocument(kitchen, {}, { now: '2027-01-02T09:00:00.000Z' });
    const newer = addDocument(kitchen, {}, { now: '2027-01-03T09:00:00.000Z' });

    assert.deepEqual(getDocumentDirectory(kitchen.recordSet, 'Certificates').documents, [
      newer,
      older,
    ]);
  });
});

describe('documents', () => {
  it('truncates a long name without splitting a surrogate pair', () => {
    const { name } = addDocument(createTestKitchen(), { name: `${'a'.repeat(199)}\u{1F4C4}` });

    assert.equal(name, 'a'.repeat(199));
  });

  it('leaves a deleted document out of the certificates', () => {
    const kitchen = createTestKitchen();
    const { id } = kitchen.updateRecord(addDocument(kitchen), { archived: true });

    assert.deepEqual(getCertificates(kitchen.recordSet, { fileIds: [id] }), []);
  });
});
