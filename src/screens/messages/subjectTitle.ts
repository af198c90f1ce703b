import type { ConversationSubject } from '../../api/messages';
import { i18n } from '../../i18n';

export function getSubjectTitle(subject: ConversationSubject): string {
  const item = subject.kind === 'listing' ? subject.listing : subject.vacancy;
  return item?.title ?? i18n.t(`market:${subject.kind}.unavailable`);
}
