export function EffectLine(_props: Record<string, unknown>): null {
  return null;
}
