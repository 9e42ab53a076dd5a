import { createHash } from 'node:crypto';
import { createReadStream, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { chunksOf } from '../../db/bulk';
import { describeError } from '../../runtime/errors';

/** A translation for each text, or null for one that the model cut off. */
export type Translate = (texts: string[]) => Promise<(string | null)[]>;

export interface LoadedModel {
  translate: Translate;
  /** A digest of the model's files. */
  files: string;
  close(): Promise<void>;
}

const BATCH_SIZE = 8;
/** Leaves room for an output of twice the length within the model's 512 positions. */
const MOST_TOKENS = 250;

const SESSION = {
  intraOpNumThreads: Math.min(2, availableParallelism()),
  interOpNumThreads: 1,
  extra: {
    session: {
      // Unpacks the output layer once instead of for every word, which doubles the speed. It also
      // turns off the rewrite that fails on older OPUS-MT exports with "Missing required scale".
      disable_quant_qdq: '1',
      intra_op: { allow_spinning: '0' },
    },
  },
};

/** Where onnxruntime-node has a build. */
const PLATFORMS = ['linux x64', 'linux arm64', 'darwin arm64', 'win32 x64', 'win32 arm64'];

export class NoRuntime extends Error {
  constructor(cause: unknown, platform = `${process.platform} ${process.arch}`) {
    super(
      PLATFORMS.includes(platform)
        ? `@huggingface/transformers is not installed or does not load (${describeError(cause)}). Install again with ONNXRUNTIME_NODE_INSTALL=skip`
        : `The translation runtime does not exist for ${platform}. Translate on Linux, Windows or an Apple-silicon Mac, or set DIGEST_TRANSLATE=off`,
    );
  }
}

async function digest(folder: string): Promise<string> {
  const hash = createHash('sha256');
  for (const file of readdirSync(folder, { recursive: true, encoding: 'utf8' }).sort()) {
    if (!/\.(?:json|onnx)$/.test(file)) continue;
    for await (const chunk of createReadStream(join(folder, file))) hash.update(chunk as Buffer);
  }
  return hash.digest('hex').slice(0, 16);
}

/** `folder` holds a folder for each model, under the model's name. */
export async function loadModel(
  name: string,
  { folder, download }: { folder: string; download: boolean },
  signal: AbortSignal,
): Promise<LoadedModel> {
  const runtime = await import('@huggingface/transformers').catch((error: unknown) => {
    throw new NoRuntime(error);
  });
  Object.assign(runtime.env, {
    localModelPath: folder,
    cacheDir: folder,
    useFSCache: download,
    allowRemoteModels: download,
    fetch: (url: string, options?: RequestInit) => fetch(url, { ...options, signal }),
    logLevel: runtime.LogLevel.ERROR,
  });
  const model = await runtime.AutoModelForSeq2SeqLM.from_pretrained(name, {
    dtype: 'q8',
    session_options: SESSION,
  });
  const tokenizer = await runtime.AutoTokenizer.from_pretrained(name);
  const eos = (model.config as { eos_token_id?: number }).eos_token_id;
  const endOf = (ids: (number | bigint)[]): number =>
    ids.findIndex((id, i) => i > 0 && Number(id) === eos);

  // The library lets a finished row run on, and stops only when all rows end at the same step.
  class AllEnded extends runtime.StoppingCriteria {
    override _call(rows: number[][]): boolean[] {
      return rows.map((ids) => signal.aborted || endOf(ids) > 0);
    }
  }

  async function translateBatch(texts: string[]): Promise<(string | null)[]> {
    const inputs = tokenizer(texts, { padding: true });
    const length = inputs.input_ids.dims[1]!;
    const criteria = new runtime.StoppingCriteriaList();
    criteria.push(new AllEnded());
    const settings = {
      ...inputs,
      num_beams: 1,
      max_new_tokens: 2 * length + 10,
      // Would make a text that was cut off look finished.
      forced_eos_token_id: null,
      stopping_criteria: criteria,
    };
    // The library reads its settings from this one object, though its types do not say so.
    const output = await model.generate(settings as never);
    signal.throwIfAborted();
    // The clean-up is for English, and would join " .05" to the word before it.
    const decoding = { skip_special_tokens: true, clean_up_tokenization_spaces: false };
    return (output as { tolist(): bigint[][] })
      .tolist()
      .map((ids) => (endOf(ids) < 0 ? null : tokenizer.decode(ids.slice(0, endOf(ids)), decoding)));
  }

  return {
    async translate(texts) {
      const fitting = texts.filter((text) => tokenizer.encode(text).length <= MOST_TOKENS);
      // A batch takes as many steps as its longest text, so texts of like length go together.
      fitting.sort((a, b) => a.length - b.length);
      const outputs: (string | null)[] = [];
      for (const batch of chunksOf(fitting, BATCH_SIZE))
        outputs.push(...(await translateBatch(batch)));
      return texts.map((text) => outputs[fitting.indexOf(text)]?.trim() ?? null);
    },
    files: await digest(join(folder, name)),
    close: async () => void (await model.dispose()),
  };
}
