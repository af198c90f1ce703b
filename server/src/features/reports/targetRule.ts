import type { AppContext } from '../../context';
import type { ReportedContent } from './schemas';

/** How one kind of item takes part in moderation. */
export interface ReportTargetRule {
  isVisible(
    context: AppContext,
    reporterId: string,
    targetId: string,
  ): Promise<boolean>;
  /** Includes hidden items. */
  listContent(
    context: AppContext,
    targetIds: string[],
  ): Promise<ReportedContent[]>;
  setHidden(
    context: AppContext,
    targetId: string,
    isHidden: boolean,
  ): Promise<void>;
  remove(context: AppContext, targetId: string): Promise<void>;
}
