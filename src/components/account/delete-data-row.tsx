import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/content/icon';
import { Text } from '@/components/ui/content/text';
import { ConfirmationSheet } from '@/components/ui/layout/confirmation-sheet';
import { ListRow } from '@/components/ui/layout/list';
import { NIGHT_SCENE } from '@/domain/forecast/scene';
import { useDataDeletionMutation } from '@/hooks/account/use-account';
import { useSession } from '@/hooks/account/use-session';
import { useAppServices } from '@/hooks/app/use-app-services';
import { useToast } from '@/hooks/ui/use-toast';
import { getErrorText } from '@/services/error-text';

export function DeleteDataRow(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const { platformSignIn } = useAppServices();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDataDeletionMutation(() => {
    showToast({ tone: 'success', message: t('account.deletion.done') });
  });

  function openSheet(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  function closeSheet(): void {
    // The sheet is where a failure is shown.
    if (!deletion.isPending) setIsConfirming(false);
  }

  return (
    <>
      <ListRow
        title={t('account.deletion.action')}
        titleColor="warning"
        trailing={<Icon icon={Trash} size={20} color="warning" />}
        hasChevron={false}
        onPress={openSheet}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        onClose={closeSheet}
        scene={NIGHT_SCENE}
        title={t('account.deletion.title')}
        message={t(user ? 'account.deletion.userMessage' : 'account.deletion.guestMessage')}
        confirmLabel={t('account.deletion.confirm')}
        confirmIcon={Trash}
        onConfirm={() => {
          deletion.mutate();
        }}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error && getErrorText(deletion.error, t)}
      >
        {user && <Text color="textSecondary">{t('account.deletion.anonymised')}</Text>}
        {user?.isPro && (
          <Text variant="note" color="textSecondary">
            {t('account.deletion.pro')}
          </Text>
        )}
        {user && platformSignIn?.provider === 'apple' && (
          <Text variant="note" color="textSecondary">
            {t('account.deletion.apple')}
          </Text>
        )}
      </ConfirmationSheet>
    </>
  );
}
