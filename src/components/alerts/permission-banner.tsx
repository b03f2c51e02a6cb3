import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/feedback/banner';
import {
  useNotificationPermission,
  useNotificationPermissionRequest,
} from '@/hooks/alerts/use-notification-permission';
import { useErrorToast } from '@/hooks/ui/use-error-toast';

/** Renders nothing while the phone may show notifications. */
export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const { requestPermission, isPromptOpen } = useNotificationPermissionRequest();
  const showErrorToast = useErrorToast();
  if (!permission || permission === 'granted' || isPromptOpen) return null;

  function openSystemSettings(): void {
    openSettings().catch(showErrorToast);
  }

  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('alerts.permission.title')}
      detail={t('alerts.permission.detail')}
      action={
        permission === 'requestable'
          ? { label: t('alerts.permission.allow'), onPress: requestPermission }
          : { label: t('alerts.permission.openSettings'), onPress: openSystemSettings }
      }
    />
  );
}
