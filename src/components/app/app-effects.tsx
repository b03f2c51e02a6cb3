import { useAlertDelivery } from '@/hooks/use-alert-delivery';
import { useAlertLinks } from '@/hooks/use-alert-links';
import { useCheckInRecorder } from '@/hooks/use-check-in-records';
import { useExpiredSessionRedirect } from '@/hooks/use-expired-session-redirect';
import { usePurchaseRecovery } from '@/hooks/use-pro-purchase';
import { useProfileSync } from '@/hooks/use-profile-sync';
import { useReportSender } from '@/hooks/use-report-sender';
import { useSportChangeRefetch } from '@/hooks/use-sport-change-refetch';

/** Runs the hooks that belong to no screen. Mounted after onboarding, beside the navigator. */
export function AppEffects(): null {
  useExpiredSessionRedirect();
  useProfileSync();
  useSportChangeRefetch();
  usePurchaseRecovery();
  useReportSender();
  useCheckInRecorder();
  useAlertDelivery();
  useAlertLinks();
  return null;
}
