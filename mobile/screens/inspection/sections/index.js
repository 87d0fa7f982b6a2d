import { createHeadingNode } from '@/screens/inspection/nodes';
import {
  createDiarySection,
  createOpenDaySection,
  createOtherLogSection,
  createReviewSection,
} from '@/screens/inspection/sections/diarySections';
import {
  createAllergenSection,
  createContactSection,
  createDocumentSection,
  createHaccpSection,
  createSafeMethodSection,
} from '@/screens/inspection/sections/referenceSections';
import {
  createCleaningSection,
  createSignoffSection,
} from '@/screens/inspection/sections/routineSections';
import {
  createConfirmationSection,
  createTrainingSection,
} from '@/screens/inspection/sections/staffSections';
import {
  createFlagSection,
  createTemperatureSection,
} from '@/screens/inspection/sections/temperatureSections';

/** Lists the root nodes for `summary`. `context` is `{ t, formatters, recordSet, period }`. */
export function listSections(summary, context) {
  const { t } = context;
  return [
    createTemperatureSection(summary, context),
    createFlagSection(summary, context),
    createSignoffSection(summary, context),
    createCleaningSection(summary, context),
    createDiarySection(summary, context),
    createReviewSection(summary, context),
    createOtherLogSection(summary, context),
    createOpenDaySection(summary, context),
    createHeadingNode(t('more.items.staff')),
    createTrainingSection(summary, context),
    createConfirmationSection(summary, context),
    createHeadingNode(t('inspection.reference')),
    createSafeMethodSection(summary, context),
    createAllergenSection(context),
    createHaccpSection(context),
    createContactSection(context),
    createDocumentSection(context),
  ];
}
