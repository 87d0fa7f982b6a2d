// Inspection Mode is a tree of nodes, `{ key, type, props, listChildren? }`, shown as one flat list.
// `key` is unique among siblings, and `type` selects the component in `NodeRow`. `listChildren`
// runs only while its node is expanded.

import { compareValues, groupBy } from '@apronlog/domain';

export function createCardNode(key, props, listChildren) {
  return { key, type: 'card', props, listChildren };
}

export function createCaptionNode(text) {
  return { key: text, type: 'caption', props: { text } };
}

export function createHeadingNode(title) {
  return { key: title, type: 'heading', props: { title } };
}

/** Puts a heading before `nodes`, unless there are none. */
export function prependHeading(title, nodes) {
  return nodes.length > 0 ? [createHeadingNode(title), ...nodes] : [];
}

/** A node for `groupNodesByDay`. */
export function createRecordNode(record) {
  const { id, businessDate, meta } = record;
  return { key: id, type: 'record', props: { record }, businessDate, timestamp: meta.timestamp };
}

/** A node for `groupNodesByDay`: something that was due and has no record. */
export function createGapNode({ key, businessDate, timestamp = '', ...textProps }) {
  const props = { icon: 'alert-circle-outline', tone: 'warning', ...textProps };
  return {
    key: `${key} ${businessDate} ${timestamp}`,
    type: 'row',
    props,
    businessDate,
    timestamp,
  };
}

/** Sorts `nodes` newest first, with a heading before each business date. */
export function groupNodesByDay(nodes, { formatters }) {
  const sortedNodes = [...nodes].sort(
    (first, second) =>
      compareValues(second.businessDate, first.businessDate) ||
      compareValues(second.timestamp, first.timestamp),
  );
  return [...groupBy(sortedNodes, ({ businessDate }) => businessDate)].flatMap(([date, dayNodes]) =>
    prependHeading(formatters.formatDay(date), dayNodes),
  );
}

/**
 * Lists the visible nodes in order, as `{ id, node, depth, isExpanded }`. An expanded node without
 * children is followed by `placeholderNode`.
 */
export function flattenNodes(rootNodes, { expandedIds, placeholderNode }) {
  function listRows(nodes, parentId, depth) {
    return nodes.flatMap((node) => {
      const id = `${parentId}/${node.key}`;
      const row = { id, node, depth, isExpanded: expandedIds.includes(id) };
      if (!row.isExpanded) return row;
      const children = node.listChildren();
      return [row, ...listRows(children.length > 0 ? children : [placeholderNode], id, depth + 1)];
    });
  }
  return listRows(rootNodes, '', 0);
}
