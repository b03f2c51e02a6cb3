import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/icon-button';
import { useFollowMutation } from '@/hooks/spots/use-follow-mutation';
import { useIsFollowing } from '@/hooks/spots/use-follows';
import { useErrorToast } from '@/hooks/ui/use-error-toast';
import type { ApiSchemas } from '@/services/api/api-client';
import { hasErrorCode } from '@/services/api/api-error';
import { playSelectionHaptic } from '@/services/haptics';

export function FollowButton({ spot }: { spot: ApiSchemas['Spot'] }): ReactNode {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const isFollowingOnServer = useIsFollowing(spot.id);
  const mutation = useFollowMutation();
  const isFollowing = mutation.isPending ? mutation.variables.isFollowing : isFollowingOnServer;

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'follow_limit_reached')) {
      router.navigate({ pathname: '/paywall', params: { spotId: spot.id } });
    } else {
      showErrorToast(error);
    }
  }

  function handlePress(): void {
    if (mutation.isPending) return;
    playSelectionHaptic();
    mutation.mutate({ spotId: spot.id, isFollowing: !isFollowing }, { onError: handleError });
  }

  return (
    <IconButton
      icon={Heart}
      label={t(isFollowing ? 'home.unfollow' : 'home.follow', { name: spot.name })}
      variant={isFollowing ? 'primary' : 'secondary'}
      isFilled={isFollowing}
      onPress={handlePress}
    />
  );
}
