const PAUSE_MS = process.stderr.isTTY ? 200 : 5000;

export interface Progress {
  show(text: string): void;
  /** Clears the line, so that other output can follow. */
  end(): void;
}

/** Progress on standard error: one rewritten line in a terminal, an occasional line in a log. */
export function createProgress(): Progress {
  const clear = process.stderr.isTTY ? '\r\x1b[K' : '';
  let shownAt = -Infinity;
  return {
    show(text) {
      if (performance.now() - shownAt < PAUSE_MS) return;
      shownAt = performance.now();
      process.stderr.write(clear ? clear + text : `${text}\n`);
    },
    end: () => void process.stderr.write(clear),
  };
}
