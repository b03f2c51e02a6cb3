import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillingStatus } from '@/services/billing/pro-billing';
import {
  fetchBillingStatus,
  isPurchaseProblem,
  purchasePro,
  recoverPurchase,
  restorePro,
  type PurchaseOutcome,
  type PurchaseServices,
} from '@/services/billing/pro-purchase';
import { playSuccessHaptic } from '@/services/haptics';
import { resynchronizeQueries } from '@/services/query/resynchronize-queries';

import { useApi } from '../app/use-api';
import { useAppServices } from '../app/use-app-services';
import { FOLLOWS_QUERY_KEY } from '../spots/use-follows';
import { useErrorToast } from '../ui/use-error-toast';
import { useToast } from '../ui/use-toast';
import { cacheProfileChanges } from './use-profile-sync';
import { useRequireSignIn } from './use-require-sign-in';
import { useSession } from './use-session';

const PURCHASE_MUTATION_KEY = ['pro-purchase'];

const STORE_ACTIONS = { purchase: purchasePro, restore: restorePro };
type StoreAction = keyof typeof STORE_ACTIONS;

export interface ProPurchase {
  /** Of the last completed action. It stays while the next one runs. */
  outcome: PurchaseOutcome | null;
  runningAction: StoreAction | null;
  /** For a guest, the action continues after sign-in. */
  startAction: (action: StoreAction) => void;
  clearOutcome: () => void;
}

function usePurchaseServices(): PurchaseServices {
  const api = useApi();
  const { proBilling } = useAppServices();
  return { api, proBilling };
}

function isStoreActionRunning(queryClient: QueryClient): boolean {
  return queryClient.isMutating({ mutationKey: PURCHASE_MUTATION_KEY }) > 0;
}

async function applyProPlan(queryClient: QueryClient, userId: string): Promise<void> {
  await cacheProfileChanges(queryClient, userId, { isPro: true });
  void resynchronizeQueries(queryClient, FOLLOWS_QUERY_KEY);
}

export function useBillingStatus(): UseQueryResult<BillingStatus> {
  const services = usePurchaseServices();
  return useQuery({ queryKey: ['billing-status'], queryFn: () => fetchBillingStatus(services) });
}

export function useProPurchase(onUnlocked?: () => void): ProPurchase {
  const services = usePurchaseServices();
  const queryClient = useQueryClient();
  const requireSignIn = useRequireSignIn();
  const showErrorToast = useErrorToast();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  const mutation = useMutation({
    mutationKey: PURCHASE_MUTATION_KEY,
    mutationFn: ({ action, userId }: { action: StoreAction; userId: string }) =>
      STORE_ACTIONS[action](services, userId),
    async onSuccess(newOutcome, { userId }) {
      if (!isPurchaseProblem(newOutcome)) {
        await applyProPlan(queryClient, userId);
        playSuccessHaptic();
        onUnlocked?.();
      }
      setOutcome(newOutcome);
    },
    onError: showErrorToast,
  });

  return {
    outcome,
    runningAction: mutation.isPending ? mutation.variables.action : null,
    startAction(action) {
      if (isStoreActionRunning(queryClient)) return;
      requireSignIn('purchase', (user) => {
        mutation.mutate({ action, userId: user.id });
      });
    },
    clearOutcome() {
      setOutcome(null);
    },
  };
}

/** Completes an interrupted purchase at launch, on reconnect and on return to the foreground. */
export function usePurchaseRecovery(): void {
  const { t } = useTranslation();
  const services = usePurchaseServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { user } = useSession();

  useQuery({
    queryKey: ['purchase-recovery', user?.id],
    async queryFn() {
      // The app also returns to the foreground when the payment dialog closes.
      if (!user || isStoreActionRunning(queryClient)) return null;
      const outcome = await recoverPurchase(services, user.id);
      if (outcome === 'unlocked' && !user.isPro) {
        await applyProPlan(queryClient, user.id);
        showToast({ tone: 'success', message: t('billing.restored') });
      }
      return outcome;
    },
    staleTime: 0,
    gcTime: 0,
  });
}
