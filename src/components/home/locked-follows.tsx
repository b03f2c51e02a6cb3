import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/ui/content/icon-circle';
import { Text } from '@/components/ui/content/text';
import { TextLink } from '@/components/ui/controls/text-link';
import { ListGroup } from '@/components/ui/layout/list';
import { SectionHeader } from '@/components/ui/layout/section-header';
import type { ApiSchemas } from '@/services/api/api-client';
import { openPaywall } from '@/services/navigation';

import { SpotFollowRow } from './spot-follow-row';

export function LockedFollows({ follows }: { follows: ApiSchemas['Follow'][] }): ReactNode {
  const { t } = useTranslation();
  if (follows.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('home.locked.title')}>
        <TextLink label={t('home.locked.action')} onPress={openPaywall} />
      </SectionHeader>
      <Text color="textSecondary">{t('home.locked.message')}</Text>
      <ListGroup>
        {follows.map(({ spot }) => (
          <SpotFollowRow
            key={spot.id}
            spot={spot}
            leading={<IconCircle icon={Lock} fill="inset" />}
          />
        ))}
      </ListGroup>
    </>
  );
}
