// These follow the contract in `components/records/editors`. `record` is undefined in an add form.

import { coolingEditor } from '@/components/logs/coolingEditor';
import { deliveryEditor } from '@/components/logs/deliveryEditor';
import { prepEditor } from '@/components/logs/prepEditor';
import { wasteEditor } from '@/components/logs/wasteEditor';

export { coolingCompletionEditor } from '@/components/logs/coolingCompletionEditor';

export const LOG_ENTRY_EDITORS = {
  delivery: deliveryEditor,
  prep: prepEditor,
  cooling: coolingEditor,
  waste: wasteEditor,
};
