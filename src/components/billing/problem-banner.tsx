import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { PurchaseProblem } from '@/services/pro-purchase';

export function ProblemBanner({ problem }: { problem: PurchaseProblem }): ReactNode {
  const { t } = useTranslation();
  const title = t(`billing.problems.${problem}.title`);
  useAnnouncement(title);

  return (
    <Banner
      tone={problem === 'storeFailed' ? 'warning' : 'info'}
      title={title}
      detail={t(`billing.problems.${problem}.message`)}
    />
  );
}
