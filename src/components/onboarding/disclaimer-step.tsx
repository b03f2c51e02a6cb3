import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '@/components/legal/legal-links';
import { IconCircle } from '@/components/ui/content/icon-circle';
import { Text } from '@/components/ui/content/text';
import { Button } from '@/components/ui/controls/button';
import { ListRow } from '@/components/ui/layout/list';

import { SceneCard } from './scene-card';
import { StepScreen } from './step-screen';

export function DisclaimerStep(): ReactNode {
  const { t } = useTranslation();

  return (
    <StepScreen
      stepNumber={1}
      title={t('onboarding.welcome.title')}
      message={t('onboarding.welcome.message')}
      footer={
        <Button
          label={t('onboarding.welcome.accept')}
          onPress={() => {
            router.navigate('/onboarding/sport');
          }}
        />
      }
    >
      <SceneCard scene={{ sky: 'clear', waterType: 'lake', otter: 'windsurf' }}>
        <ListRow
          title={t('onboarding.welcome.disclaimerTitle')}
          titleVariant="subheading"
          leading={<IconCircle icon={TriangleAlert} fill="warningSurface" />}
        >
          <Text>{t('onboarding.welcome.disclaimer')}</Text>
        </ListRow>
      </SceneCard>
      <LegalLinks pages={['safety', 'privacy', 'terms']} />
    </StepScreen>
  );
}
