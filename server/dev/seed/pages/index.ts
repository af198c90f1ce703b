import type { AppContext } from '../../../src/context';
import { addPageBlock } from '../../../src/features/pages/builderService';
import { blockContentSchema } from '../../../src/features/pages/schemas';
import { uploadIllustration } from '../illustrations';
import { getSampleUserId } from '../people';
import { SAMPLE_PAGES } from './samplePages';

export async function seedPages(context: AppContext): Promise<void> {
  for (const [username, blocks] of Object.entries(SAMPLE_PAGES)) {
    const userId = await getSampleUserId(context, username);
    for (const block of blocks) {
      const scenes = block.kind === 'gallery' ? block.scenes : [];
      const mediaIds = await Promise.all(
        scenes.map((scene, variant) =>
          uploadIllustration(context, userId, scene, variant),
        ),
      );
      await addPageBlock(
        context,
        userId,
        { ownerKind: 'user', ownerId: userId },
        blockContentSchema.parse({ ...block, mediaIds }),
      );
    }
  }
}
