export const CLOSURE_REASONS_BY_DAYS_AGO = {
  19: 'Extraction ducts being cleaned',
  131: 'Family holiday',
  132: 'Family holiday',
  133: 'Family holiday',
  134: 'Family holiday',
};

export const NOTES_BY_DAYS_AGO = {
  3: {
    description: 'The baklava now has walnuts as well as pistachios.',
    action: 'Checked the allergen list, changed our allergy method and told the counter staff.',
  },
  8: {
    description: 'Salad fridge was too warm again. The door seal is split at the bottom.',
    action: 'Ordered a new seal from Coldharbour Refrigeration.',
  },
  12: {
    description: 'Meat delivery was too warm. The chiller on the van had failed.',
    action: 'Sent it back. Hasan will use the other van.',
  },
  16: {
    description: 'Priya started today.',
    action: 'Induction done: handwashing, allergens and reporting illness.',
  },
  24: {
    description: 'Bain-marie socket tripped during lunch.',
    action: 'Threw the food away, reset the socket and checked that it heats up.',
  },
  33: {
    description: 'Pest control visit. No activity, but there is a gap under the back door.',
    action: 'Fitted a new brush strip.',
  },
  38: { description: 'Jordan has left.', action: 'I am covering those shifts.' },
  61: {
    description: 'A customer complained that a delivered kebab was lukewarm.',
    action: 'Hot-hold readings were fine. Replaced a delivery bag with a broken zip.',
  },
  74: {
    description: 'The fan in the upright freezer stopped.',
    action: 'Food was still hard and went in the chest freezer. Engineer replaced the motor.',
  },
  88: { description: 'Yearly gas safety check. No faults.' },
  130: {
    description: 'First day back after the holiday.',
    action: 'Checked all dates, ran the taps and looked for signs of pests.',
  },
  215: {
    description: 'A glass jar broke near the salad counter.',
    action: 'Threw away all open salad and cleaned the area.',
  },
};

export const EXTRA_CHECKS = [
  { checkType: 'pests', description: 'Checked the store room and bin area. No signs.' },
  { checkType: 'maintenance', description: 'Checked tiles, lights, taps and boards.' },
  { checkType: 'deep_clean', description: 'Looked behind the fryer and grill. Clean.' },
  { checkType: 'probe', description: 'Battery is fine and there are enough wipes.' },
  { checkType: 'other', description: 'Checked dates and labels in the dry store.' },
];

export const PROVE_IT_WEEKDAYS = [0, 1, 2, 4, 5, 6];

export const PROVE_IT_CHECKS = [
  {
    methodKey: 'cooking_safely',
    food: 'Chicken shish',
    description: 'Probed the thickest piece for 30 seconds.',
    valueRange: [76, 86],
  },
  {
    methodKey: 'cooking_safely',
    food: 'Lamb doner',
    description: 'Probed freshly cut slices for 30 seconds.',
    valueRange: [76, 84],
  },
  {
    methodKey: 'cooking_safely',
    food: 'Cheeseburger',
    description: 'Probed the centre. No pink meat.',
    valueRange: [77, 85],
  },
  {
    methodKey: 'reheating',
    food: 'Lentil soup',
    description: 'Stirred, then probed the middle of the pan.',
    valueRange: [83, 92],
  },
  {
    methodKey: 'hot_holding',
    food: 'Pilav rice',
    description: 'Probed after an hour in the bain-marie.',
    valueRange: [67, 76],
  },
];
