import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../../src/clock';
import type { AppContext } from '../../../src/context';
import {
  markConversationRead,
  openConversation,
} from '../../../src/features/messages/conversationService';
import { sendMessage } from '../../../src/features/messages/messageService';
import { uploadIllustration, type SceneName } from '../illustrations';
import { getSampleUserId } from '../people';
import { createPastContext } from '../social';
import { getSamplePlaceId } from '../town';

interface SampleMessage {
  from: string;
  to: string;
  ageMinutes: number;
  text?: string;
  scene?: SceneName;
  placeName?: string;
  isUnread?: boolean;
}

// prettier-ignore
const SAMPLE_MESSAGES: SampleMessage[] = [
  { from: 'emma', to: 'nino', ageMinutes: 1500, text: "Hi Nino! I'm in town for a month. Where do locals go for coffee?" },
  { from: 'nino', to: 'emma', ageMinutes: 1490, text: 'Welcome! Start here, and ask for a table on the terrace.', placeName: 'Wave Cafe' },
  { from: 'emma', to: 'nino', ageMinutes: 42, text: 'You were right. And look at this evening!', scene: 'sunset' },
  { from: 'nino', to: 'emma', ageMinutes: 38, text: 'We swim from the pier at eight tomorrow. Join us?' },
  { from: 'emma', to: 'nino', ageMinutes: 12, text: 'Count me in. How cold is the water?', isUnread: true },
  { from: 'levan', to: 'nino', ageMinutes: 190, text: 'Saturday walk starts at the roundabout at nine.', isUnread: true },
  { from: 'levan', to: 'nino', ageMinutes: 189, placeName: 'Eagle View', isUnread: true },
  { from: 'giorgi', to: 'nino', ageMinutes: 3000, text: 'The new roast has arrived. I kept a bag for you.' },
  { from: 'nino', to: 'giorgi', ageMinutes: 2980, text: "Thank you! I'll pick it up on Friday." },
  { from: 'daria', to: 'oleg', ageMinutes: 320, text: 'Олег, посмотрите мой велосипед? Скрипят тормоза.' },
  { from: 'oleg', to: 'daria', ageMinutes: 300, text: 'Конечно. Заезжайте после шести, это на десять минут.', isUnread: true },
  { from: 'keti', to: 'daria', ageMinutes: 1700, text: 'Our next lesson is on Thursday. Homework: order bread in Georgian!' },
  { from: 'tamar', to: 'levan', ageMinutes: 800, text: 'Thanks for reporting the closed footpath.' },
];

export async function seedMessages(appContext: AppContext): Promise<void> {
  for (const {
    from,
    to,
    ageMinutes,
    text = '',
    scene,
    placeName,
    isUnread,
  } of SAMPLE_MESSAGES) {
    const context = createPastContext(appContext, ageMinutes * MINUTE_MS);
    const senderId = await getSampleUserId(context, from);
    const recipientId = await getSampleUserId(context, to);
    const conversation = await openConversation(context, senderId, recipientId);
    const { sequence } = await sendMessage(context, senderId, conversation.id, {
      clientId: randomUUID(),
      text,
      mediaIds: scene
        ? [await uploadIllustration(context, senderId, scene)]
        : [],
      placeId: placeName && (await getSamplePlaceId(context, placeName)),
    });
    if (!isUnread) {
      await markConversationRead(
        context,
        recipientId,
        conversation.id,
        sequence,
      );
    }
  }
}
