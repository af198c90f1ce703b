import type { LatLng } from '@okolo/map-core/geo';
import type { ComponentType } from 'react';
import { BusinessSearchSection } from '../business/components/BusinessSearchSection';
import { PeopleSearchSection } from '../people/components/PeopleSearchSection';

export interface SearchSectionProps {
  /** Debounced, and never blank. */
  query: string;
  center: LatLng;
}

/** Results from outside the map, shown below the places. A section loads its own data, and renders null without any. */
export const extraSections: ComponentType<SearchSectionProps>[] = [
  BusinessSearchSection,
  PeopleSearchSection,
];
