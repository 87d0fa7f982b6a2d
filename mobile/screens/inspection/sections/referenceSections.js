import {
  CONTACT_TYPES,
  getControlPointStatuses,
  getDishes,
  getDirectoryLabel,
  getDocumentDirectories,
  getRecords,
  getSafeMethods,
  getSafeMethodSection,
  groupBy,
  sortByText,
} from '@apronlog/domain';
import { createCardNode, prependHeading } from '@/screens/inspection/nodes';
import { createCountBadge } from '@/screens/inspection/sections/badges';

/** A section whose subtitle counts the current records of `table`. */
function createTableSection({ table, ...props }, { t, recordSet }, listChildren) {
  const subtitle = t(`inspection.counts.${table}`, { count: getRecords(recordSet, table).length });
  return createCardNode(table, { ...props, subtitle }, listChildren);
}

function createMethodNode(method, { t, formatters }) {
  const props = {
    title: formatters.formatText(method, 'title'),
    subtitle: method.notRelevant && t('safeMethods.notRelevant'),
  };
  return createCardNode(method.id, props, () => [
    { key: 'text', type: 'safeMethod', props: { method } },
  ]);
}

export function createSafeMethodSection({ readConfirmations }, context) {
  const { t, recordSet } = context;
  const props = {
    table: 'safeMethods',
    icon: 'book-check',
    title: t('more.items.safeMethods'),
    badges: [createCountBadge(t, 'unreviewedMethods', readConfirmations.unreviewedMethodCount)],
  };
  return createTableSection(props, context, () =>
    [...groupBy(getSafeMethods(recordSet), getSafeMethodSection)].flatMap(([section, methods]) =>
      prependHeading(
        t(`common.safeMethodSections.${section}`),
        methods.map((method) => createMethodNode(method, context)),
      ),
    ),
  );
}

export function createAllergenSection({ t, recordSet }) {
  const dishes = getDishes(recordSet);
  const props = {
    icon: 'peanut',
    title: t('more.items.dishes'),
    subtitle: t('inspection.counts.dishes', { count: dishes.length }),
  };
  return createCardNode('dishes', props, () =>
    dishes.map((dish) => ({ key: dish.id, type: 'dish', props: { dish } })),
  );
}

export function createHaccpSection(context) {
  const { t, recordSet, period } = context;
  const props = { table: 'controlPoints', icon: 'shield-check', title: t('more.items.haccp') };
  return createTableSection(props, context, () =>
    getControlPointStatuses(recordSet, period.now).map((controlPointStatus) => ({
      key: controlPointStatus.controlPoint.id,
      type: 'controlPoint',
      props: { controlPointStatus },
    })),
  );
}

export function createContactSection(context) {
  const { t, recordSet } = context;
  const props = { table: 'contacts', icon: 'phone', title: t('more.items.contacts') };
  return createTableSection(props, context, () => {
    const contacts = sortByText(getRecords(recordSet, 'contacts'), ({ name }) => name);
    return CONTACT_TYPES.flatMap((type) =>
      prependHeading(
        t(`inspection.contactTypes.${type}`),
        contacts
          .filter((contact) => contact.type === type)
          .map((contact) => ({ key: contact.id, type: 'contact', props: { contact } })),
      ),
    );
  });
}

export function createDocumentSection(context) {
  const { t, formatters, recordSet } = context;
  const props = { table: 'documents', icon: 'folder', title: t('more.items.documents') };
  return createTableSection(props, context, () =>
    getDocumentDirectories(recordSet).flatMap(({ directoryName, documents }) =>
      prependHeading(
        getDirectoryLabel(directoryName, formatters.language),
        documents.map((document) => ({ key: document.id, type: 'document', props: { document } })),
      ),
    ),
  );
}
