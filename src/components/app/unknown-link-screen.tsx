import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { Screen } from '@/components/ui/layout/screen';
import { useSettings } from '@/hooks/app/use-settings';

export function UnknownLinkScreen(): ReactNode {
  const { t } = useTranslation();
  const { isOnboarded } = useSettings();

  function openStartScreen(): void {
    router.dismissTo(isOnboarded ? '/' : '/onboarding');
  }

  return (
    <Screen onBack={openStartScreen}>
      <EmptyState title={t('errors.unknownLink.title')} message={t('errors.unknownLink.message')}>
        <Button label={t('errors.unknownLink.action')} onPress={openStartScreen} />
      </EmptyState>
    </Screen>
  );
}
