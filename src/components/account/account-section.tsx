import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockedUsersRow } from '@/components/chat/blocked-users-row';
import { Avatar } from '@/components/ui/content/avatar';
import { ListGroup, ListRow } from '@/components/ui/layout/list';
import { SectionHeader } from '@/components/ui/layout/section-header';
import { useSignOut } from '@/hooks/account/use-account';
import { useSession } from '@/hooks/account/use-session';
import { useToast } from '@/hooks/ui/use-toast';

import { DeleteDataRow } from './delete-data-row';
import { DisplayNameRow } from './display-name-row';

/** `children` are further rows, shown above "Sign out" and "Delete my data". */
export function AccountSection({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const signOut = useSignOut();
  const showToast = useToast();

  function handleSignOut(): void {
    signOut();
    showToast({ tone: 'success', message: t('account.signedOut') });
  }

  return (
    <>
      <SectionHeader title={t('account.title')} />
      <ListGroup>
        {user ? (
          <ListRow
            leading={<Avatar name={user.displayName} size={40} />}
            title={user.displayName ?? t('account.name.missing')}
            titleVariant="strong"
            subtitle={user.email ?? undefined}
          />
        ) : (
          <ListRow
            leading={<Avatar name={null} size={40} />}
            title={t('account.signIn')}
            titleVariant="strong"
            subtitle={t('account.guestSubtitle')}
            onPress={() => {
              router.navigate('/sign-in');
            }}
          />
        )}
        {user && <DisplayNameRow displayName={user.displayName} />}
        {user && <BlockedUsersRow />}
        {children}
        {user && (
          <ListRow
            title={t('account.signOut')}
            titleColor="link"
            hasChevron={false}
            onPress={handleSignOut}
          />
        )}
        {/* The key closes an account's confirmation when its session expires. */}
        <DeleteDataRow key={user?.id} />
      </ListGroup>
    </>
  );
}
