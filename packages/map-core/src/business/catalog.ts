export const CATALOG_ITEM_KINDS = ['menu', 'good', 'service', 'price'] as const;
export type CatalogItemKind = (typeof CATALOG_ITEM_KINDS)[number];

export interface CatalogSection<Item> {
  /** Empty for the items that have no section. */
  name: string;
  kind: CatalogItemKind;
  items: Item[];
}

/** Groups by section name in any letter case, and otherwise by kind. Sections are in the order of their first items. */
export function groupCatalogItems<
  Item extends { kind: CatalogItemKind; section: string },
>(items: Item[]): CatalogSection<Item>[] {
  const sections = new Map<string, CatalogSection<Item>>();
  for (const item of items) {
    const key = item.section
      ? `section:${item.section.toLowerCase()}`
      : item.kind;
    const section = sections.get(key) ?? {
      name: item.section,
      kind: item.kind,
      items: [],
    };
    section.items.push(item);
    sections.set(key, section);
  }
  return [...sections.values()];
}
