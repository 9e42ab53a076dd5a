import { constants, getPriority, setPriority } from 'node:os';

/** Lets the server, and so its readers, have the processor first. */
export function giveWay(to: 'readers' | 'everything'): void {
  const { PRIORITY_BELOW_NORMAL, PRIORITY_LOW } = constants.priority;
  const priority = to === 'readers' ? PRIORITY_BELOW_NORMAL : PRIORITY_LOW;
  if (getPriority() < priority) setPriority(priority);
}
