import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { TextLink } from '@/components/ui/controls/text-link';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { CALM_SCENE, ERROR_SCENE } from '@/domain/forecast/scene';
import { useSignOut } from '@/hooks/account/use-account';
import type { ProPurchase } from '@/hooks/account/use-pro-purchase';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import type { PurchaseOutcome } from '@/services/billing/pro-purchase';
import { goBack } from '@/services/navigation';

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
