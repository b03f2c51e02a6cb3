import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Chat, UnsentMessage } from '@/domain/community/chat';
import { unwrapResponse } from '@/services/api/api-client';
import { isRateLimitError } from '@/services/api/api-error';
import { createChatCache } from '@/services/chat/chat-cache';
import {
  deleteUnsentMessage,
  saveUnsentMessage,
  unsentMessageStore,
} from '@/services/chat/unsent-message-store';

import { useSession } from '../account/use-session';
import { useApi } from '../app/use-api';

type OutgoingMessage = Omit<UnsentMessage, 'status'>;

/** The message is kept on the device until the server confirms it. A retry repeats its id. */
export function useSendMessage(): (message: OutgoingMessage) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    async mutationFn({ id, spotId, text }: OutgoingMessage) {
      const request = api.POST('/spots/{id}/messages', {
        params: { path: { id: spotId } },
        body: { id, text },
      });
      const message = await unwrapResponse(request);
      const { storeChange } = createChatCache(api, queryClient, spotId);
      await storeChange({ revision: message.sequenceNumber, messages: [message] });
      deleteUnsentMessage(id);
    },
    onError(error, message) {
      saveUnsentMessage({ ...message, status: isRateLimitError(error) ? 'rateLimited' : 'failed' });
    },
  });

  return (message) => {
    saveUnsentMessage({ ...message, status: 'sending' });
    mutate(message);
  };
}

/** The signed-in user's unconfirmed messages for this spot. */
export function useUnsentMessages(spotId: string, chat: Chat | undefined): UnsentMessage[] {
  const { user } = useSession();
  const unsentMessages = useStore(unsentMessageStore).filter(
    (message) => message.spotId === spotId && message.userId === user?.id,
  );

  // When only the response was lost, the message appears in the chat although its request failed.
  useEffect(() => {
    for (const { id } of unsentMessages) {
      if (chat?.messages.some((message) => message.id === id)) deleteUnsentMessage(id);
    }
  }, [chat, unsentMessages]);

  return unsentMessages;
}
