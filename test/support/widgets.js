export const MONDAY = Date.parse('2027-01-11T00:00:00Z');
export const TUESDAY = Date.parse('2027-01-12T00:00:00Z');

/** A streak that lapses when Tuesday starts. */
export const SNAPSHOT = {
  focus: 'sleep',
  sessionId: 'slow-body-scan',
  sessionTitle: 'Slow Body Scan',
  days: [
    { startsAt: MONDAY, streak: 6, affirmation: 'I can rest.' },
    { startsAt: TUESDAY, streak: 0, affirmation: 'The day is done.' },
  ],
};

/** Flattens a native view tree. iOS keeps a node's children in its props; Android beside them. */
export function listNodes(node) {
  const children = [node.children ?? node.props.children].flat().filter(Boolean);
  return [node, ...children.flatMap(listNodes)];
}

export function listTexts(node) {
  return listNodes(node).flatMap(({ props }) => props.text ?? []);
}
