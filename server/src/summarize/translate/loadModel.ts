import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { describeError } from '../../runtime/describeError';

/** A translation for each text, or null for one that the model cut off. */
export type Translate = (texts: string[]) => Promise<(string | null)[]>;

export interface ModelPlace {
  /** Holds a folder for each model, under the model's name. */
  folder: string;
  download: boolean;
}

export interface LoadedModel {
  translate: Translate;
  /** A digest of the model's files. */
  files: string;
  close(): Promise<void>;
}

const BATCH_SIZE = 8;
/** Leaves room for an output of twice the length within the model's 512 positions. */
const MOST_TOKENS = 250;
const ANSWER_WITHIN_MS = 15_000;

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

/** Gives up on a silent host soon, but lets a download take its time. */
function impatientFetch(signal: AbortSignal): typeof fetch {
  return async (url, options) => {
    const silence = new AbortController();
    const timer = setTimeout(
      () => silence.abort(new Error('the model hub did not answer')),
      ANSWER_WITHIN_MS,
    );
    try {
      return await fetch(url, { ...options, signal: AbortSignal.any([signal, silence.signal]) });
    } finally {
      clearTimeout(timer);
    }
  };
}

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

const FILES = [
  'config.json',
  'tokenizer.json',
  'onnx/encoder_model_quantized.onnx',
  'onnx/decoder_model_merged_quantized.onnx',
];

async function digest(folder: string): Promise<string> {
  const hash = createHash('sha256');
  for (const file of FILES) {
    for await (const chunk of createReadStream(join(folder, file))) hash.update(chunk as Buffer);
  }
  return hash.digest('hex').slice(0, 16);
}

export async function loadModel(
  name: string,
  { folder, download }: ModelPlace,
  signal: AbortSignal,
): Promise<LoadedModel> {
  const {
    AutoModelForSeq2SeqLM,
    AutoTokenizer,
    env,
    LogLevel,
    StoppingCriteria,
    StoppingCriteriaList,
  } = await import('@huggingface/transformers').catch((error: unknown) => {
    throw new NoRuntime(error);
  });
  Object.assign(env, {
    localModelPath: folder,
    cacheDir: folder,
    useFSCache: download,
    allowRemoteModels: download,
    fetch: impatientFetch(signal),
    logLevel: LogLevel.ERROR,
  });
  const model = await AutoModelForSeq2SeqLM.from_pretrained(name, {
    dtype: 'q8',
    session_options: SESSION,
  });
  const tokenizer = await AutoTokenizer.from_pretrained(name);
  const { prefix, eos_token_id: eos } = model.config as unknown as {
    prefix?: string | null;
    eos_token_id: number;
  };
  const endOf = (ids: (number | bigint)[]): number =>
    ids.findIndex((id, i) => i > 0 && Number(id) === eos);

  // The library lets a finished row run on, and stops only when all rows end at the same step.
  class AllEnded extends StoppingCriteria {
    override _call(rows: number[][]): boolean[] {
      return rows.map((ids) => signal.aborted || endOf(ids) > 0);
    }
  }

  async function translateBatch(texts: string[]): Promise<(string | null)[]> {
    const inputs = tokenizer(
      texts.map((text) => (prefix ?? '') + text),
      { padding: true },
    );
    const length = inputs.input_ids.dims[1]!;
    if (length > MOST_TOKENS)
      return texts.length === 1
        ? [null]
        : (await Promise.all(texts.map((text) => translateBatch([text])))).flat();
    const criteria = new StoppingCriteriaList();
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
    return (output as { tolist(): bigint[][] }).tolist().map((ids) =>
      endOf(ids) < 0
        ? null
        : // The clean-up is for English, and would join " .05" to the word before it.
          tokenizer
            .decode(ids.slice(0, endOf(ids)), {
              skip_special_tokens: true,
              clean_up_tokenization_spaces: false,
            })
            .trim(),
    );
  }

  return {
    async translate(texts) {
      // A batch takes as many steps as its longest text, so texts of like length go together.
      const order = [...texts.keys()].sort((a, b) => texts[a]!.length - texts[b]!.length);
      const outputs: (string | null)[] = [];
      while (order.length > 0) {
        const batch = order.splice(
          0,
          Math.ceil(order.length / Math.ceil(order.length / BATCH_SIZE)),
        );
        const translated = await translateBatch(batch.map((i) => texts[i]!));
        batch.forEach((i, at) => (outputs[i] = translated[at]!));
      }
      return outputs;
    },
    files: await digest(join(folder, name)),
    close: async () => void (await model.dispose()),
  };
}
