import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/text';
import { Banner } from '@/components/ui/feedback/banner';
import { useFollowMutation } from '@/hooks/spots/use-follow-mutation';
import { useSpot } from '@/hooks/spots/use-spot';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { getErrorText } from '@/services/error-text';

import { BenefitsCard } from './benefits-card';

interface ProPlanCardProps {
  spotId?: string;
  /** True when the user asked to buy Pro for an account that had it. */
  isAlreadyPro: boolean;
}

export function ProPlanCard({ spotId, isAlreadyPro }: ProPlanCardProps): ReactNode {
  const { t } = useTranslation();
  const message = t(isAlreadyPro ? 'billing.active.alreadyPro' : 'billing.active.message');
  useAnnouncement(message);

  return (
    <BenefitsCard isUnlocked title={t('billing.active.title')}>
      <Text color="textSecondary">{message}</Text>
      {spotId ? <FollowCompletion spotId={spotId} /> : null}
    </BenefitsCard>
  );
}

/** Follows on mount, because Pro can also arrive through sign-in or a recovered purchase. */
function FollowCompletion({ spotId }: { spotId: string }): ReactNode {
  const { t } = useTranslation();
  const name = useSpot(spotId).data?.name ?? t('billing.active.unnamedSpot');
  const { mutate, error, isSuccess } = useFollowMutation();

  useEffect(() => {
    mutate({ spotId, isFollowing: true });
  }, [mutate, spotId]);

  if (error) {
    return (
      <Banner
        tone="warning"
        title={t('billing.active.followFailed', { name })}
        detail={getErrorText(error, t)}
        action={{
          label: t('common.actions.retry'),
          onPress: () => {
            mutate({ spotId, isFollowing: true });
          },
        }}
      />
    );
  }
  return (
    <Text variant="strong">
      {t(isSuccess ? 'billing.active.followed' : 'billing.active.following', { name })}
    </Text>
  );
}
