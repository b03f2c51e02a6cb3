import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/layout/list';

/** The row in Settings that opens the list of blocked users. */
export function BlockedUsersRow(): ReactNode {
  const { t } = useTranslation();

  return (
    <ListRow
      title={t('chat.blocked.title')}
      onPress={() => {
        router.navigate('/blocked-users');
      }}
    />
  );
}
