import { sql, type RawBuilder } from 'kysely';
import { isBusinessVisible } from '../businesses/businessSql';
import { vacancySummaryJson } from '../jobs/vacancySql';
import { isListingVisible, listingSummaryJson } from '../listings/listingSql';
import type { Conversation } from './schemas';

/** The subject of the conversation in the current row of `member`, as it is now and as `userId` may see it. */
export function selectSubject(
  userId: string,
): RawBuilder<Conversation['subject']> {
  return sql`(
    select case subject_kind
      when 'listing' then json_build_object(
        'kind', subject_kind,
        'listing', (select ${listingSummaryJson} from listings where id = subject_id and ${isListingVisible(userId)})
      )
      when 'vacancy' then json_build_object(
        'kind', subject_kind,
        'vacancy', (
          select ${vacancySummaryJson} from vacancies
          where id = subject_id and ${isBusinessVisible('vacancies.businessId', userId)}
        ),
        'applicantResumeId', (
          select resumes.id from resumes, vacancies join businesses on businesses.id = vacancies.business_id
          where vacancies.id = subject_id and businesses.owner_id = ${userId}
            and resumes.user_id = member.peer_id and resumes.is_published
        )
      )
    end
    from conversations where conversations.id = member.conversation_id
  )`;
}
