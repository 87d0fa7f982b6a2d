import { createHash } from 'node:crypto';
import { addDays, addMonths, buildCreateWrite, getKitchen } from '@apronlog/domain';
import { CERTIFICATES_DIRECTORY, DOCUMENTS } from './data/documents.js';
import { TRAINING } from './data/staff.js';
import { getClampedDay, getOwnerStamp } from './days.js';
import { createRecordEvent, findStaffByName } from './events.js';
import { buildPdf } from './pdf.js';

const SAMPLE_NOTICE = 'A fictional sample for the Harbour Grill demo kitchen.';

function buildDocument({ random, days, setupRecordSet }, { directoryName, name, lines, daysAgo }) {
  const id = random.createId();
  const stamp = getOwnerStamp(getClampedDay(days, daysAgo), '18:00', random.getMinutes(0, 40));
  const bytes = buildPdf(name, [...lines, '', SAMPLE_NOTICE]);
  const event = createRecordEvent(stamp, 'documents', {
    id,
    directoryName,
    name,
    fileKey: createHash('sha256').update(bytes).digest('hex'),
    mime: 'application/pdf',
    uploadedBy: getKitchen(setupRecordSet).ownerUserId,
    uploadedAt: stamp.timestamp,
  });
  return { id, stamp, bytes, events: [event] };
}

function buildCertificate(simulation, { staffName, course, daysAgo, validMonthCount }) {
  const completedOn = addDays(simulation.days.at(-1).date, -daysAgo);
  const expiresOn = validMonthCount ? addMonths(completedOn, validMonthCount) : null;
  const { id, stamp, bytes, events } = buildDocument(simulation, {
    directoryName: CERTIFICATES_DIRECTORY,
    name: `${course} - ${staffName}`,
    lines: [
      `${staffName} completed this training on ${completedOn}.`,
      expiresOn ? `Renew by ${expiresOn}.` : 'It has no expiry date.',
    ],
    daysAgo,
  });

  function buildWrite(context) {
    const staffId = findStaffByName(context.recordSet, staffName).id;
    const fields = { staffId, course, completedOn, expiresOn, fileIds: [id] };
    return buildCreateWrite(context, 'trainingRecords', fields);
  }
  return { bytes, events: [...events, { ...stamp, buildWrite }] };
}

/** Lists `{ bytes, events }` per document. A certificate's events include its training record. */
export function buildDocuments(simulation) {
  return [
    ...DOCUMENTS.map((document) => buildDocument(simulation, document)),
    ...TRAINING.map((training) => buildCertificate(simulation, training)),
  ];
}
