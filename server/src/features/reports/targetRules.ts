import { listingReportRule } from '../listings/moderationService';
import { postReportRule } from '../posts/moderationService';
import { placeReportRule } from './placeRule';
import type { ReportTargetKind } from './schemas';
import type { ReportTargetRule } from './targetRule';

export const REPORT_TARGET_RULES: Record<ReportTargetKind, ReportTargetRule> = {
  post: postReportRule,
  listing: listingReportRule,
  place: placeReportRule,
};
