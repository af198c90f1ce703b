import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasErrorCode } from './apiError';
import { api, type RequestBody, type Schema } from './httpClient';
import { usePagedQuery, type PagedData, type PagedQuery } from './paging';
import { sendSocketEvent, useSocketEvent } from './socket';

export type Conversation = Schema<'Conversation'>;
export type ConversationSubject = Schema<'ConversationSubject'>;
export type Message = Schema<'Message'>;

const THREAD_PAGE_SIZE = 40;

export const conversationsQueryKey = ['messages', 'conversations'];

function getThreadQueryKey(conversationId: string): string[] {
  return ['messages', 'thread', conversationId];
}

export function useConversations(): PagedQuery<Conversation> {
  return usePagedQuery({
    queryKey: [...conversationsQueryKey, 'list'],
    fetchPage: (cursor, signal) =>
      api.get('/conversations', { query: { cursor }, signal }),
  });
}

export function useConversation(
  conversationId: string,
): UseQueryResult<Conversation> {
  const conversations = useQueryClient().getQueryData<PagedData<Conversation>>([
    ...conversationsQueryKey,
    'list',
  ]);
  return useQuery({
    queryKey: [...conversationsQueryKey, conversationId],
    queryFn: ({ signal }) =>
      api.get('/conversations/{conversationId}', {
        params: { conversationId },
        signal,
      }),
    initialData: conversations?.pages
      .flatMap(page => page.items)
      .find(({ id }) => id === conversationId),
    initialDataUpdatedAt: 0,
  });
}

export function useUnreadMessageCount(): number {
  const { data } = useQuery({
    queryKey: [...conversationsQueryKey, 'unreadCount'],
    queryFn: ({ signal }) => api.get('/conversations/unread-count', { signal }),
  });
  return data?.count ?? 0;
}

/** Newest first. */
export function useThreadMessages(conversationId: string): PagedQuery<Message> {
  return usePagedQuery({
    queryKey: getThreadQueryKey(conversationId),
    fetchPage: (cursor, signal) =>
      api.get('/conversations/{conversationId}/messages', {
        params: { conversationId },
        query: { cursor, limit: THREAD_PAGE_SIZE },
        signal,
      }),
  });
}

export function useOpenConversation(): UseMutationResult<
  Conversation,
  Error,
  RequestBody<'openConversation'>
> {
  return useMutation({
    mutationFn: body => api.post('/conversations', { body }),
  });
}

function refetchThread(
  queryClient: QueryClient,
  conversationId: string,
): Promise<void> {
  const queryKey = getThreadQueryKey(conversationId);
  // Without the cancellation, a first load that is already running would not restart.
  return queryClient
    .cancelQueries({ queryKey })
    .then(() => queryClient.invalidateQueries({ queryKey }));
}

/** Adds the next message to its cached thread. After a gap in the sequence, the thread is fetched by REST instead. */
export async function recordMessage(
  queryClient: QueryClient,
  message: Message,
): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: conversationsQueryKey });
  const queryKey = getThreadQueryKey(message.conversationId);
  const state = queryClient.getQueryState<PagedData<Message>>(queryKey);
  const lastSequence = state?.data?.pages[0].items[0]?.sequence ?? 0;
  if (message.sequence <= lastSequence) {
    return;
  }
  if (
    !state?.data ||
    state.isInvalidated ||
    state.fetchStatus !== 'idle' ||
    message.sequence > lastSequence + 1
  ) {
    return refetchThread(queryClient, message.conversationId);
  }
  const [firstPage, ...olderPages] = state.data.pages;
  queryClient.setQueryData(queryKey, {
    ...state.data,
    pages: [
      { ...firstPage, items: [message, ...firstPage.items] },
      ...olderPages,
    ],
  });
}

/** Uses the socket, or REST while it is disconnected. The server treats both alike. */
async function sendThroughSocket<Result>(
  eventName: string,
  payload: object,
  sendByRest: () => Promise<Result>,
): Promise<Result> {
  try {
    return await sendSocketEvent<Result>(eventName, payload);
  } catch (error) {
    if (!hasErrorCode(error, 'network_error', 'timeout')) {
      throw error;
    }
    return sendByRest();
  }
}

export function sendMessage(
  conversationId: string,
  body: RequestBody<'sendMessage'>,
): Promise<Message> {
  return sendThroughSocket('message:send', { conversationId, ...body }, () =>
    api.post('/conversations/{conversationId}/messages', {
      params: { conversationId },
      body,
    }),
  );
}

export function useMarkRead(
  conversationId: string,
): UseMutationResult<void, Error, number> {
  const queryClient = useQueryClient();
  return useMutation({
    // A failed receipt is sent again when the thread next loads.
    meta: { isErrorShownInline: true },
    mutationFn: sequence =>
      sendThroughSocket('thread:read', { conversationId, sequence }, () =>
        api.put('/conversations/{conversationId}/read', {
          params: { conversationId },
          body: { sequence },
        }),
      ),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: conversationsQueryKey }),
  });
}

/** Applies live events to the cache, and fetches what was missed after each reconnection. Mounted once. */
export function useMessageEvents(): void {
  const queryClient = useQueryClient();
  useSocketEvent('connect', () =>
    queryClient.invalidateQueries({ queryKey: ['messages'] }),
  );
  useSocketEvent('message:new', message => recordMessage(queryClient, message));
  useSocketEvent('thread:read', () =>
    queryClient.invalidateQueries({ queryKey: conversationsQueryKey }),
  );
}
