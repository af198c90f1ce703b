import type { ComponentType } from 'react';
import type { CommunitySummary } from '../../api/communities';
import { CommunityCoursesSection } from '../courses/components/OwnerSections';

export interface CommunitySectionProps {
  community: CommunitySummary;
  isAdmin: boolean;
}

/** Shown above the feed, to those who can view the community's content. A section renders null when it is empty. */
export const COMMUNITY_SECTIONS: ComponentType<CommunitySectionProps>[] = [
  CommunityCoursesSection,
];
