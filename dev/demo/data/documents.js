const CHEMICAL_SAFETY_DIRECTORY = 'Chemical safety';
const PEST_CONTROL_DIRECTORY = 'Pest control';
export const CERTIFICATES_DIRECTORY = 'Certificates';

/** A document without `daysAgo` is added on the day of Setup. */
export const DOCUMENTS = [
  {
    directoryName: CHEMICAL_SAFETY_DIRECTORY,
    name: 'Sanitiser safety data sheet',
    lines: [
      'Surface sanitiser to BS EN 1276. Contact time: 30 seconds.',
      'If it gets in the eyes, rinse with water for several minutes.',
      'Store away from food.',
    ],
  },
  {
    directoryName: CHEMICAL_SAFETY_DIRECTORY,
    name: 'Degreaser safety data sheet',
    lines: ['Corrosive. Wear gloves and eye protection.', 'Never mix with other chemicals.'],
  },
  {
    directoryName: PEST_CONTROL_DIRECTORY,
    name: 'Pest control contract',
    lines: [
      'Gullwatch Pest Control visits every three months.',
      'Six monitoring points and one fly killer.',
    ],
  },
  {
    directoryName: PEST_CONTROL_DIRECTORY,
    name: 'Pest control visit report',
    daysAgo: 33,
    lines: [
      'No activity at any monitoring point.',
      'Advice: replace the brush strip on the back door.',
    ],
  },
  {
    directoryName: CERTIFICATES_DIRECTORY,
    name: 'Gas safety certificate',
    daysAgo: 88,
    lines: ['The doner grill, chargrill and fryer were checked and are safe to use.'],
  },
  {
    directoryName: 'Repairs',
    name: 'Freezer repair report',
    daysAgo: 74,
    lines: ['Coldharbour Refrigeration replaced the fan motor of the upright freezer.'],
  },
];
