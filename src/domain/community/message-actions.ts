import type { ChatMessage } from './chat';

/** `keep` dismisses the flags of a message. */
export type ModerationAction = 'flag' | 'hide' | 'keep';
export type MessageAction = ModerationAction | 'block';

/** `user` is null for a guest. */
export function listMessageActions(
  { author }: Pick<ChatMessage, 'author'>,
  user: { id: string; isModerator: boolean } | null,
  isFlagged: boolean,
): MessageAction[] {
  const isOwn = author !== null && author.id === user?.id;
  const actions: MessageAction[] = [];
  if (user?.isModerator) actions.push('hide');
  else if (!isOwn) actions.push('flag');
  if (isFlagged) actions.push('keep');
  if (author && !isOwn) actions.push('block');
  return actions;
}
