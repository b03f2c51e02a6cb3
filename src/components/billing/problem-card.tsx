import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { TextLink } from '@/components/ui/text-link';
import { CALM_SCENE, ERROR_SCENE } from '@/domain/scene';
import { useSignOut } from '@/hooks/use-account';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { ProPurchase } from '@/hooks/use-pro-purchase';
import { goBack } from '@/services/navigation';
import type { PurchaseOutcome } from '@/services/pro-purchase';

/** In these cases the store holds a purchase, so the paywall stops offering another one. */
export const BLOCKING_PROBLEM_SCENES = {
  pending: CALM_SCENE,
  unverified: CALM_SCENE,
  claimed: ERROR_SCENE,
  invalid: ERROR_SCENE,
};
type BlockingProblem = keyof typeof BLOCKING_PROBLEM_SCENES;

export function isBlockingProblem(outcome: PurchaseOutcome | null): outcome is BlockingProblem {
  return outcome !== null && outcome in BLOCKING_PROBLEM_SCENES;
}

interface ProblemCardProps {
  problem: BlockingProblem;
  purchase: ProPurchase;
}

export function ProblemCard({ problem, purchase }: ProblemCardProps): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const title = t(`billing.problems.${problem}.title`);
  useAnnouncement(title);

  function handlePress(): void {
    if (problem === 'claimed') signOut();
    purchase.startAction('restore');
  }

  return (
    <EmptyState scene={null} title={title} message={t(`billing.problems.${problem}.message`)}>
      <Button
        label={t(`billing.problems.${problem}.action`)}
        isLoading={purchase.runningAction !== null}
        onPress={handlePress}
      />
      <TextLink label={t('billing.later')} onPress={goBack} />
    </EmptyState>
  );
}
