import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/layout/confirmation-sheet';
import { CALM_SCENE } from '@/domain/forecast/scene';
import { useRequireSignIn } from '@/hooks/account/use-require-sign-in';
import { useSession } from '@/hooks/account/use-session';
import { useAddSpotMutation } from '@/hooks/spots/use-add-spot';
import type { ApiSchemas } from '@/services/api/api-client';
import { getErrorText } from '@/services/error-text';

interface AddSpotSheetProps {
  spot: ApiSchemas['Spot'];
  isVisible: boolean;
  onVisibilityChange: (isVisible: boolean) => void;
  onAdded: (spot: ApiSchemas['Spot']) => void;
}

/** Must stay mounted while hidden, because it adds the spot when a guest returns from sign-in. */
export function AddSpotSheet({
  spot,
  isVisible,
  onVisibilityChange,
  onAdded,
}: AddSpotSheetProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const requireSignIn = useRequireSignIn();
  const { mutate: addSpot, reset: resetAddition, isPending, error } = useAddSpotMutation();

  function closeSheet(): void {
    resetAddition();
    onVisibilityChange(false);
  }

  function showSheet(): void {
    onVisibilityChange(true);
  }

  function handleConfirm(): void {
    // The sheet would otherwise reappear between the sign-in screen and the added spot.
    if (!user) closeSheet();
    requireSignIn('addSpot', () => {
      addSpot(spot.id, { onSuccess: onAdded, onError: showSheet });
    });
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={closeSheet}
      scene={{ ...CALM_SCENE, waterType: spot.waterType }}
      title={t('search.add.title', { name: spot.name })}
      message={t('search.add.message')}
      confirmIcon={Plus}
      confirmLabel={t('search.add.action')}
      cancelLabel={t('search.add.cancel')}
      onConfirm={handleConfirm}
      isLoading={isPending}
      error={error && getErrorText(error, t)}
    />
  );
}
