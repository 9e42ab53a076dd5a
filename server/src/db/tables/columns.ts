/** SQLite has no booleans. */
export type Flag = 0 | 1;

/** JSON text that holds a `T`. */
export type Json<T> = string & { readonly holds: T };

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

export function toJson<T>(value: T): Json<T> {
  return JSON.stringify(value) as Json<T>;
}

export function fromJson<T>(text: Json<T>): T {
  return JSON.parse(text) as T;
}
