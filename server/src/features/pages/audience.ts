import { AUDIENCES, type Audience } from '@okolo/map-core/pages';
import type { PageBlock } from './schemas';

/** The one contact filter, for the API and the web pages. A block left without contacts is dropped, title included. */
export function filterBlocksForAudience(
  blocks: PageBlock[],
  audience: Audience,
): PageBlock[] {
  const visibleAudiences = AUDIENCES.slice(0, AUDIENCES.indexOf(audience) + 1);
  return blocks.flatMap((block): PageBlock[] => {
    if (block.kind !== 'contacts') {
      return [block];
    }
    const contacts = block.contacts.filter(contact =>
      visibleAudiences.includes(contact.visibility),
    );
    return contacts.length > 0 ? [{ ...block, contacts }] : [];
  });
}
