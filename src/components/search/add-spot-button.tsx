import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { FieldError } from '@/components/ui/controls/field-error';
import { useRequireSignIn } from '@/hooks/account/use-require-sign-in';
import { useAddSpotMutation } from '@/hooks/spots/use-add-spot';
import type { ApiSchemas } from '@/services/api/api-client';
import { getErrorText } from '@/services/error-text';

/** For the Spot screen of a catalogue spot, which then shows the spot as estimating. */
export function AddSpotButton({ spot }: { spot: ApiSchemas['Spot'] }): ReactNode {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const { mutate: addSpot, isPending, error } = useAddSpotMutation();

  function handlePress(): void {
    requireSignIn('addSpot', () => {
      addSpot(spot.id);
    });
  }

  return (
    <>
      {error && <FieldError message={getErrorText(error, t)} />}
      <Button
        icon={Plus}
        label={t('search.add.action')}
        onPress={handlePress}
        isLoading={isPending}
      />
    </>
  );
}
