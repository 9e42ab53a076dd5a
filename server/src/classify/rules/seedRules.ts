import { packageFile } from '../../runtime/packageFile';
import { compileRules, type Rules } from './compileRules';
import { readRuleFiles } from './readRuleFiles';

let rules: Rules | undefined;

/** The rules in `server/seed/rules`, read once per process. */
export function seedRules(): Rules {
  return (rules ??= compileRules(readRuleFiles(packageFile('server/seed/rules'))));
}
