import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { Spinner } from '@/components/ui/feedback/spinner';
import { BottomSheet } from '@/components/ui/layout/bottom-sheet';
import { ListRow } from '@/components/ui/layout/list';
import { useProPurchase } from '@/hooks/account/use-pro-purchase';
import { useSession } from '@/hooks/account/use-session';
import { useToast } from '@/hooks/ui/use-toast';
import { isPurchaseProblem } from '@/services/billing/pro-purchase';

export function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const showToast = useToast();
  const { outcome, runningAction, startAction, clearOutcome } = useProPurchase(() => {
    showToast({ tone: 'success', message: t('billing.restored') });
  });

  // An account that has Pro from another store has no problem, whatever this store answers.
  const textKey =
    isPurchaseProblem(outcome) &&
    (user?.isPro ? 'billing.active' : (`billing.problems.${outcome}` as const));

  return (
    <>
      <ListRow
        title={t('billing.restore')}
        trailing={runningAction && <Spinner label={t('billing.restoring')} />}
        hasChevron={!runningAction}
        onPress={() => {
          startAction('restore');
        }}
      />
      {textKey && (
        <BottomSheet
          isVisible
          title={t(`${textKey}.title`)}
          message={t(`${textKey}.message`)}
          onClose={clearOutcome}
        >
          <Button variant="secondary" label={t('common.actions.close')} onPress={clearOutcome} />
        </BottomSheet>
      )}
    </>
  );
}
