import { readModel, type LinearModel } from '../../learning/linearModel';
import { packageFile } from '../../runtime/packageFile';

export const MODEL_NAMES = ['topic', 'design', 'observation', 'relevance'] as const;
export type ModelName = (typeof MODEL_NAMES)[number];
export type Models = Record<ModelName, LinearModel>;

/** The class of a record that fits none of a model's outputs. */
export const OTHER = 'other';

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
];

/** The observation model's outputs. It is asked about records that are none of the above. */
export const OBSERVATIONAL_DESIGNS = [
  'diagnostic-accuracy',
  'case-control',
  'cohort',
  'cross-sectional',
];

export const modelFile = (name: ModelName): string =>
  packageFile(`server/seed/models/classifier-${name}.bin`);

let models: Models | undefined;

/** The trained models in `server/seed/models`, read once per process. */
export function seedModels(): Models {
  return (models ??= Object.fromEntries(
    MODEL_NAMES.map((name) => [name, readModel(modelFile(name))]),
  ) as Models);
}
