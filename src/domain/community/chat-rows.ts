import { getLocalDate } from '../time/local-time';
import type { ChatMessage, UnsentMessage } from './chat';

export type ChatRow =
  | { type: 'message'; message: ChatMessage; separatorDate: string | null }
  | { type: 'unsent'; message: UnsentMessage };

/**
 * The first message of each local day carries that date. A separator is no row of its own, because
 * the list keeps its scroll position by the first visible row and a separator moves to older pages.
 */
export function buildChatRows(
  messages: ChatMessage[],
  unsentMessages: UnsentMessage[],
  timeZone: string,
): ChatRow[] {
  const dates = messages.map(({ sentAt }) => getLocalDate(sentAt, timeZone));
  const confirmedIds = new Set(messages.map(({ id }) => id));
  return [
    ...messages.map((message, index) => ({
      type: 'message' as const,
      message,
      separatorDate: dates[index] === dates[index - 1] ? null : (dates[index] ?? null),
    })),
    ...unsentMessages
      .filter(({ id }) => !confirmedIds.has(id))
      .map((message) => ({ type: 'unsent' as const, message })),
  ];
}
