import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup, ListRow } from '@/components/ui/list';
import { QueryBanner } from '@/components/ui/query-banner';
import { QueryErrorState } from '@/components/ui/query-error-state';
import { Screen } from '@/components/ui/screen';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { getAuthorName } from '@/domain/author-name';
import type { ChatAuthor } from '@/domain/chat';
import { useBlockedUsers, useBlockMutation } from '@/hooks/use-blocked-users';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useSession } from '@/hooks/use-session';
import { goBack } from '@/services/navigation';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  if (!user) return <Redirect href="/settings" />;

  return (
    <Screen title={t('chat.blocked.title')} onBack={goBack}>
      <BlockedUserList />
    </Screen>
  );
}

function BlockedUserList(): ReactNode {
  const { t } = useTranslation();
  const query = useBlockedUsers();

  if (!query.data)
    return query.isError ? <QueryErrorState query={query} /> : <ListSkeleton rowCount={2} />;
  if (query.data.length === 0) {
    return (
      <EmptyState title={t('chat.blocked.emptyTitle')} message={t('chat.blocked.emptyMessage')} />
    );
  }
  return (
    <>
      <QueryBanner query={query} />
      <Text color="textSecondary">{t('chat.blocked.explanation')}</Text>
      <ListGroup>
        {query.data.map((user) => (
          <BlockedUserRow key={user.id} user={user} />
        ))}
      </ListGroup>
    </>
  );
}

function BlockedUserRow({ user }: { user: ChatAuthor }): ReactNode {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { mutate, isPending } = useBlockMutation();
  const name = getAuthorName(user, t);

  return (
    <ListRow
      title={name}
      titleVariant="strong"
      leading={<Avatar name={user.displayName} />}
      action={
        <TextLink
          label={t('chat.blocked.unblock')}
          aria-label={t('chat.blocked.unblockUser', { name })}
          isDisabled={isPending}
          onPress={() => {
            mutate({ userId: user.id, isBlocked: false }, { onError: showErrorToast });
          }}
        />
      }
    />
  );
}
