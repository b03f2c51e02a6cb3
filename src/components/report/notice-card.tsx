import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/ui/content/icon-circle';
import type { QueryStatus } from '@/components/ui/feedback/query-banner';
import { RetryLink } from '@/components/ui/feedback/retry-link';
import { ListSkeleton } from '@/components/ui/feedback/skeleton';
import { ListGroup, ListRow } from '@/components/ui/layout/list';
import { getErrorText } from '@/services/error-text';

interface NoticeCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The empty or failed state of one section, small enough to leave the others in view. */
export function NoticeCard({ icon, title, message, children }: NoticeCardProps): ReactNode {
  return (
    <ListGroup>
      <ListRow
        leading={<IconCircle icon={icon} />}
        title={title}
        titleVariant="strong"
        subtitle={message}
      >
        {children}
      </ListRow>
    </ListGroup>
  );
}

/** For a section whose query has no data. */
export function SectionFallback({ query }: { query: QueryStatus }): ReactNode {
  const { t } = useTranslation();
  if (!query.error) return <ListSkeleton rowCount={2} />;

  return (
    <NoticeCard icon={CloudOff} title={t('ui.errorTitle')} message={getErrorText(query.error, t)}>
      <RetryLink query={query} />
    </NoticeCard>
  );
}
