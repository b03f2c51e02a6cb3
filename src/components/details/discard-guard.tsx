import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/layout/confirmation-sheet';

/** Asks before a back button or gesture closes a screen with unsaved changes. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    setBlockedAction(data.action);
  });

  function closeSheet(): void {
    setBlockedAction(null);
  }

  function discardChanges(): void {
    closeSheet();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      title={t('details.discard.title')}
      message={t('details.discard.message')}
      confirmLabel={t('details.discard.confirm')}
      cancelLabel={t('details.discard.cancel')}
      isDestructive
      onConfirm={discardChanges}
      onClose={closeSheet}
    />
  );
}
