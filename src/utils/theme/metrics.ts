export const GUTTER = 20;
export const RADIUS = 8;
/** The least height and width of anything that can be tapped. */
export const TARGET = 48;
/** The greatest width of a column of text. */
export const COLUMN = 640;
