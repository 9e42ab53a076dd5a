/** A number, or a name with digits, as a reader of the text understands it. */
export interface Quantity {
  /** The same for every notation of one value: comparator, value and percent sign, or the name. */
  key: string;
  /** Only quantities of one kind can be taken for each other, so only their order matters. */
  kind: 'name' | 'phase' | 'percent' | 'plain';
  /** "Both" or "one" bears out a number elsewhere, but may itself come and go in translation. */
  loose: boolean;
  start: number;
  end: number;
}

export const PERCENT = String.raw`\s?%|\s(?:per\s?cent|procent|por\sciento)(?!\p{L})`;
