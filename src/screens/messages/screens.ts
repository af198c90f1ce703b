import type { ScreenRegistry } from '../../navigation/screenRegistry';
import { NewMessageScreen } from './NewMessageScreen';
import { ThreadScreen } from './ThreadScreen';

export type MessagesParamList = {
  Thread: { conversationId: string };
  NewMessage: undefined;
};

export const messagesScreens: ScreenRegistry<MessagesParamList> = {
  Thread: { component: ThreadScreen, path: 'conversations/:conversationId' },
  NewMessage: { component: NewMessageScreen },
};
