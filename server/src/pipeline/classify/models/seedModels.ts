import { readFileSync } from 'node:fs';
import { packageFile } from '../../../runtime/packageFile';
import { decodeWeights, linearModel, type LinearModel } from './linearModel';

export type ModelName = 'topic' | 'design' | 'relevance';
export type Models = Record<ModelName, LinearModel>;

/** The design model's outputs, in order. It takes a trial's secondary analysis for the trial. */
export const MODEL_DESIGNS = [
  'protocol',
  'guideline',
  'meta-analysis',
  'systematic-review',
  'rct',
  'non-randomised-trial',
  'case-report',
  'narrative-review',
  'preclinical',
  'diagnostic-accuracy',
  'case-control',
  'cohort',
  'cross-sectional',
];

export const modelFile = (name: ModelName): string =>
  packageFile(`server/seed/models/classifier-${name}.bin`);

const load = (name: ModelName): LinearModel =>
  linearModel(decodeWeights(readFileSync(modelFile(name))));

let models: Models | undefined;

/** The trained models in `server/seed/models`, read once per process. */
export function seedModels(): Models {
  return (models ??= {
    topic: load('topic'),
    design: load('design'),
    relevance: load('relevance'),
  });
}
