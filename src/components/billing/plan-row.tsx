import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/layout/list';
import { useSession } from '@/hooks/account/use-session';
import { useFollows } from '@/hooks/spots/use-follows';
import { openPaywall } from '@/services/navigation';

export function PlanRow(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const followList = useFollows().data;

  function describePlan(): string {
    if (user?.isPro) return t('billing.plan.pro');
    if (!followList?.followLimit) return t('billing.plan.free');
    const { follows, followLimit } = followList;
    return t('billing.plan.freeUsage', {
      followCount: Math.min(follows.length, followLimit),
      followLimit,
    });
  }

  return <ListRow title={t('billing.plan.title')} value={describePlan()} onPress={openPaywall} />;
}
