import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { SegmentedControl } from '@/components/ui/controls/segmented-control';
import { ListGroup } from '@/components/ui/layout/list';
import { SectionHeader } from '@/components/ui/layout/section-header';
import { SPACING } from '@/constants/theme';
import { hasActiveAlerts } from '@/domain/account/alert-settings';
import { GRADES } from '@/domain/forecast/grade';
import { useRequireSignIn } from '@/hooks/account/use-require-sign-in';
import { useAlertSettings } from '@/hooks/alerts/use-alert-settings';
import { useNotificationPermissionRequest } from '@/hooks/alerts/use-notification-permission';
import { useFollows } from '@/hooks/spots/use-follows';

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
