import { useExpiredSessionRedirect } from '@/hooks/account/use-expired-session-redirect';
import { usePurchaseRecovery } from '@/hooks/account/use-pro-purchase';
import { useProfileSync } from '@/hooks/account/use-profile-sync';
import { useAlertDelivery } from '@/hooks/alerts/use-alert-delivery';
import { useAlertLinks } from '@/hooks/alerts/use-alert-links';
import { useCheckInRecorder } from '@/hooks/reports/use-check-in-records';
import { useReportSender } from '@/hooks/reports/use-report-sender';
import { useSportChangeRefetch } from '@/hooks/spots/use-sport-change-refetch';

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
