import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup } from '@/components/ui/list';
import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { hasActiveAlerts } from '@/domain/alert-settings';
import { GRADES } from '@/domain/grade';
import { useAlertSettings } from '@/hooks/use-alert-settings';
import { useFollows } from '@/hooks/use-follows';
import { useNotificationPermissionRequest } from '@/hooks/use-notification-permission';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';

import { FollowsFallback } from './follows-fallback';
import { PermissionBanner } from './permission-banner';
import { SpotAlertRow } from './spot-alert-row';

export function AlertsSection(): ReactNode {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const { requestPermission } = useNotificationPermissionRequest();
  const query = useFollows();
  const { follows, minGrade, setMinGrade, setSpotAlerts } = useAlertSettings(
    query.data?.follows ?? [],
  );

  function enableAlerts(spotId: string): void {
    requireSignIn('alerts', () => {
      requestPermission();
      // Saved after a refusal too, so that allowing notifications later is the only step left.
      setSpotAlerts(spotId, true);
    });
  }

  return (
    <>
      <SectionHeader title={t('alerts.title')} />
      {follows.some(hasActiveAlerts) && <PermissionBanner />}
      <ListGroup>
        {query.data && (
          <SegmentedControl
            label={t('alerts.minGrade')}
            options={GRADES.map((grade) => ({ value: grade, label: t(`ui.grades.${grade}`) }))}
            value={minGrade}
            onChange={setMinGrade}
            style={styles.gradeControl}
          />
        )}
        {follows.length === 0 && <FollowsFallback query={query} />}
        {follows.map((follow) => (
          <SpotAlertRow
            key={follow.spotId}
            follow={follow}
            minGrade={minGrade}
            onChange={(isEnabled) => {
              if (isEnabled) enableAlerts(follow.spotId);
              else setSpotAlerts(follow.spotId, false);
            }}
          />
        ))}
      </ListGroup>
      <Text variant="note" color="textSecondary">
        {t('alerts.note')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  gradeControl: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xl },
});
