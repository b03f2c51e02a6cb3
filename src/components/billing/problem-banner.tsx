import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/feedback/banner';
import type { PurchaseProblem } from '@/services/billing/pro-purchase';

export function ProblemBanner({ problem }: { problem: PurchaseProblem }): ReactNode {
  const { t } = useTranslation();

  return (
    <Banner
      isAnnounced
      tone={problem === 'storeFailed' ? 'warning' : 'info'}
      title={t(`billing.problems.${problem}.title`)}
      detail={t(`billing.problems.${problem}.message`)}
    />
  );
}
