import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { Banner } from '@/components/ui/feedback/banner';
import { Card } from '@/components/ui/layout/card';
import { SPACING } from '@/constants/theme';
import type { SpotDetail } from '@/hooks/community/use-spot-details';

import { useDetailTexts } from './use-detail-texts';

export function ConflictNotice({ revision }: { revision: SpotDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatValue, formatByline } = useDetailTexts();

  // With the keyboard open, the notice can lie above the visible area.
  useEffect(() => {
    Keyboard.dismiss();
  }, [revision.revision]);

  return (
    <>
      <Banner
        isAnnounced
        tone="warning"
        title={t('details.conflict.title')}
        detail={t('details.conflict.message')}
      />
      <Card style={styles.card}>
        <Text variant="label" color="textSecondary">
          {t('details.conflict.current')}
        </Text>
        <Text selectable>{formatValue(revision)}</Text>
        <Text variant="note" color="textSecondary">
          {formatByline(revision)}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
