import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/content/avatar';
import { Text } from '@/components/ui/content/text';
import { TextLink } from '@/components/ui/controls/text-link';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { QueryBanner } from '@/components/ui/feedback/query-banner';
import { QueryErrorState } from '@/components/ui/feedback/query-error-state';
import { ListSkeleton } from '@/components/ui/feedback/skeleton';
import { ListGroup, ListRow } from '@/components/ui/layout/list';
import { Screen } from '@/components/ui/layout/screen';
import { getAuthorName } from '@/domain/community/author-name';
import type { ChatAuthor } from '@/domain/community/chat';
import { useSession } from '@/hooks/account/use-session';
import { useBlockedUsers, useBlockMutation } from '@/hooks/community/use-blocked-users';
import { useErrorToast } from '@/hooks/ui/use-error-toast';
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
