import { useMutation } from '@tanstack/react-query';
import Compass from 'lucide-react-native/icons/compass';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/ui/content/icon-circle';
import { Button } from '@/components/ui/controls/button';
import { TextLink } from '@/components/ui/controls/text-link';
import { ListRow } from '@/components/ui/layout/list';
import { useUpdateSettings } from '@/hooks/app/use-update-settings';
import { requestLocationPermission } from '@/services/location';

import { SceneCard } from './scene-card';
import { StepScreen } from './step-screen';

const EXPLANATIONS = [
  { id: 'nearby', icon: Compass },
  { id: 'privacy', icon: ShieldCheck },
] as const;

export function LocationStep(): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();

  function completeOnboarding(): void {
    updateSettings({ isOnboarded: true });
  }

  // Onboarding ends whichever way the user answers.
  const permissionRequest = useMutation({
    mutationFn: requestLocationPermission,
    onSettled: completeOnboarding,
  });

  return (
    <StepScreen
      stepNumber={4}
      title={t('onboarding.location.title')}
      message={t('onboarding.location.message')}
      footer={
        <>
          <Button
            icon={LocateFixed}
            label={t('onboarding.location.allow')}
            isLoading={permissionRequest.isPending}
            onPress={() => {
              permissionRequest.mutate();
            }}
          />
          <TextLink label={t('onboarding.location.skip')} onPress={completeOnboarding} />
        </>
      }
    >
      <SceneCard scene={{ sky: 'clear', waterType: 'sea', otter: 'floating' }}>
        {EXPLANATIONS.map(({ id, icon }) => (
          <ListRow
            key={id}
            title={t(`onboarding.location.${id}.title`)}
            titleVariant="subheading"
            subtitle={t(`onboarding.location.${id}.subtitle`)}
            leading={<IconCircle icon={icon} />}
          />
        ))}
      </SceneCard>
    </StepScreen>
  );
}
