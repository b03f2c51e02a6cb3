import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextLink } from '../controls/text-link';
import type { QueryStatus } from './query-banner';

/** For a failed query whose error fills only a part of a card. */
export function RetryLink({ query }: { query: QueryStatus }): ReactNode {
  const { t } = useTranslation();

  return (
    <TextLink
      label={t('common.actions.retry')}
      onPress={() => void query.refetch()}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
