import { useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SceneScreen } from '@/components/scene/scene-screen';
import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon-button';
import type { SceneSpec } from '@/domain/forecast/scene';
import { useProPurchase } from '@/hooks/account/use-pro-purchase';
import { useSession } from '@/hooks/account/use-session';
import { useSettings } from '@/hooks/app/use-settings';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { goBack } from '@/services/navigation';

import { OfferCard } from './offer-card';
import { ProPlanCard } from './pro-plan-card';
import { BLOCKING_PROBLEM_SCENES, isBlockingProblem, ProblemCard } from './problem-card';
import { PurchaseControls } from './purchase-controls';

interface PaywallContent {
  scene: SceneSpec;
  card: ReactNode;
  controls?: ReactNode;
}

/** `spotId` names the spot that the follow limit refused. It is followed once the user has Pro. */
export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const { spotId } = useLocalSearchParams<{ spotId?: string }>();
  const { user } = useSession();
  const { sport } = useSettings();
  const isLargeText = useIsLargeText();
  const purchase = useProPurchase();

  function getContent(): PaywallContent {
    const { outcome } = purchase;
    const scene: SceneSpec = { sky: 'clear', waterType: 'sea', otter: sport };
    if (user?.isPro) {
      return {
        scene,
        card: <ProPlanCard spotId={spotId} isAlreadyPro={outcome === 'alreadyPro'} />,
        controls: <Button label={t('common.actions.continue')} onPress={goBack} />,
      };
    }
    if (isBlockingProblem(outcome)) {
      return {
        scene: BLOCKING_PROBLEM_SCENES[outcome],
        card: <ProblemCard problem={outcome} purchase={purchase} />,
      };
    }
    return {
      scene,
      card: <OfferCard spotId={spotId} />,
      controls: <PurchaseControls purchase={purchase} />,
    };
  }

  const { scene, card, controls } = getContent();
  return (
    <SceneScreen
      title={t('billing.title')}
      scene={scene}
      headerAction={<IconButton icon={X} label={t('common.actions.close')} onPress={goBack} />}
      footer={!isLargeText && controls}
    >
      {card}
      {isLargeText && controls}
    </SceneScreen>
  );
}
