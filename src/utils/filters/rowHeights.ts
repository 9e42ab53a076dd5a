interface Keyed {
  key: string;
}

export interface RowHeights {
  note: (key: string, height: number) => void;
  layoutOf: (
    rows: ArrayLike<Keyed>,
    index: number,
  ) => { index: number; length: number; offset: number };
}

const UNMEASURED_HEIGHT = 72;

/** Where each row of a list lies, going by the heights measured so far. */
export function rowHeights(): RowHeights {
  const heights = new Map<string, number>();
  let known: { rows: ArrayLike<Keyed>; offsets: number[] } | null = null;

  function offsetsOf(rows: ArrayLike<Keyed>): number[] {
    if (known?.rows !== rows) {
      let end = 0;
      const ends = Array.from(rows, ({ key }) => (end += heights.get(key) ?? UNMEASURED_HEIGHT));
      known = { rows, offsets: [0, ...ends] };
    }
    return known.offsets;
  }

  return {
    note(key, height) {
      // A hidden list reports every row as 0 high.
      if (height === 0 || heights.get(key) === height) return;
      heights.set(key, height);
      known = null;
    },
    layoutOf(rows, index) {
      const [offset = 0, end = offset] = offsetsOf(rows).slice(index, index + 2);
      return { index, offset, length: end - offset };
    },
  };
}
