/** On a phone a sheet has a window of its own, so no one view can lie over every control. */
export function raiseShield(_x: number, _y: number, _reach: number): () => void {
  return () => undefined;
}
