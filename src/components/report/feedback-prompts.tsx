import type { ReactNode } from 'react';

import { useSession } from '@/hooks/account/use-session';
import { useWindPrompt } from '@/hooks/reports/use-wind-prompt';
import type { ApiSchemas } from '@/services/api/api-client';

import { RatingPrompts } from './rating-prompts';
import { WindPrompt } from './wind-prompt';

interface FeedbackPromptsProps {
  /** The spots that the user's position is compared with. */
  knownSpots: ApiSchemas['Spot'][];
  /** Omits the prompts that concern other spots. */
  onlySpotId?: string;
}

/** The questions that are due for a signed-in user. Renders nothing most of the time. */
export function FeedbackPrompts(props: FeedbackPromptsProps): ReactNode {
  const { user } = useSession();
  return user?.displayName ? <UserPrompts userId={user.id} {...props} /> : null;
}

function UserPrompts({
  userId,
  knownSpots,
  onlySpotId,
}: FeedbackPromptsProps & { userId: string }): ReactNode {
  const promptSpot = useWindPrompt(knownSpots, onlySpotId);

  return (
    <>
      <RatingPrompts onlySpotId={onlySpotId} />
      {promptSpot && <WindPrompt spot={promptSpot} userId={userId} />}
    </>
  );
}
