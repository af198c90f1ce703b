export const CATEGORY_GROUPS = [
  'food',
  'shopping',
  'lodging',
  'sights',
  'nature',
  'leisure',
  'health',
  'transport',
  'services',
  'community',
] as const;

export type CategoryGroup = (typeof CATEGORY_GROUPS)[number];

/** An icon set (`@mapbox/maki` or `@rapideditor/temaki`) and the name of an SVG file in its `icons` directory. */
export type CategoryIcon = `${'maki' | 'temaki'}/${string}`;

export interface CategoryDefinition {
  group: CategoryGroup;
  /** In (0, 1). A place's own importance starts from this value. */
  importance: number;
  icon: CategoryIcon;
  /** OpenStreetMap tags as `key=value` or `key=*`. */
  tags: string[];
  /** Whether an element without a name is still a place. */
  allowsUnnamed: boolean;
}

export function defineCategory(
  group: CategoryGroup,
  importance: number,
  icon: CategoryIcon,
  tags: string[],
  { allowsUnnamed = false } = {},
): CategoryDefinition {
  return { group, importance, icon, tags, allowsUnnamed };
}
