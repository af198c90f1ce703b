import type { Feature } from '../../feature';
import { purgeConversations } from './conversationService';
import { exportMessages } from './messageService';
import { messageRoutes } from './routes';
import { registerMessageEvents } from './socketEvents';

export const messagesFeature: Feature = {
  routes: messageRoutes,
  userData: [
    {
      name: 'messages',
      tables: ['messages', 'conversationMembers'],
      exportRecords: exportMessages,
      purge: purgeConversations,
    },
  ],
  start: registerMessageEvents,
};
