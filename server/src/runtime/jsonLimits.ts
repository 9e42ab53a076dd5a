import { Refusal } from './errors';

export interface JsonLimits {
  values: number;
  /** Objects and lists. */
  containers: number;
  levels: number;
}

/** `JSON.parse` has no limits of its own, and each value costs memory and time to validate. */
export function refuseExcessJson(json: string, subject: string, most: JsonLimits): void {
  const refuse = (excess: string): never => {
    throw new Refusal('tooLarge', `${subject} ${excess}`);
  };
  let [levels, values, containers, quoted] = [0, 0, 0, false];
  for (let index = 0; index < json.length; index++) {
    const character = json[index];
    if (character === '\\') index++;
    else if (character === '"') quoted = !quoted;
    else if (quoted) continue;
    else if (character === ']' || character === '}') levels--;
    else if (character === '[' || character === '{') {
      if (++levels > most.levels) refuse(`is nested deeper than ${most.levels} levels`);
      if (++containers > most.containers)
        refuse(`holds more than ${most.containers} objects and lists`);
    } else if (character === ',' && ++values > most.values)
      refuse(`holds more than ${most.values} values`);
  }
}
