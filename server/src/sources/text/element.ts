export interface Element {
  name: string;
  attributes: Record<string, string>;
  children: (Element | string)[];
}

/** The first direct child of that name. References hold ids of their own, so none looks deeper. */
export function child(parent: Element | undefined, name: string): Element | undefined {
  return parent?.children.find(
    (node): node is Element => typeof node !== 'string' && node.name === name,
  );
}

/** The direct children of that name, or all of them. */
export function children(parent: Element | undefined, name?: string): Element[] {
  if (!parent) return [];
  return parent.children.filter(
    (node): node is Element => typeof node !== 'string' && (!name || node.name === name),
  );
}
