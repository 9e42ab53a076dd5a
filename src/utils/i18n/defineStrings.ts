type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

interface Strings<English> {
  en: English;
  nl: Translation<NoInfer<English>>;
  es: Translation<NoInfer<English>>;
}

/** One feature's words. The compiler refuses a translation that lacks a key or adds one. */
export function defineStrings<const English extends object>(
  strings: Strings<English>,
): Strings<English> {
  return strings;
}
