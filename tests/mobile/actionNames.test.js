import { getActionName } from '@/i18n/actionNames';
import { createI18n } from '@/i18n/createI18n';

test.each([
  ['moved_food', 'Moved food'],
  ['other', 'Corrective action'],
])('names an action of type %s "%s"', (actionType, expectedName) => {
  expect(getActionName(createI18n('en').t, { actionType })).toBe(expectedName);
});
