import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusTag } from '@/components/ui/content/status-tag';
import { Text } from '@/components/ui/content/text';
import { IconButton } from '@/components/ui/controls/icon-button';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { removeQueueEntry, type QueueEntry } from '@/services/reports/report-queue';

import { ReportRow } from './report-row';

export function QueueEntryRow({ entry }: { entry: QueueEntry }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { report, isDeferred, rejectionReason } = entry;

  if (rejectionReason) {
    return (
      <ReportRow report={report} authorName={t('common.authors.own')}>
        <Text variant="noteStrong" color="warning">
          {t(`report.queue.reasons.${rejectionReason}`)}
        </Text>
        <View style={styles.rejection}>
          <StatusTag label={t('report.queue.notSent')} icon={CircleAlert} fill="warningSurface" />
          <IconButton
            variant="plain"
            icon={X}
            label={t('report.queue.dismiss')}
            onPress={() => {
              removeQueueEntry(report.id);
            }}
          />
        </View>
      </ReportRow>
    );
  }

  return (
    <ReportRow report={report} authorName={t('common.authors.own')}>
      <View style={styles.status}>
        <StatusTag
          label={t(isDeferred ? 'report.queue.queued' : 'report.queue.sending')}
          icon={Clock}
          fill="inset"
          isDashed
        />
        {isDeferred && (
          <Text variant="note" color="textSecondary" style={styles.hint}>
            {t(isOnline ? 'report.queue.retrying' : 'report.queue.waiting')}
          </Text>
        )}
      </View>
    </ReportRow>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  rejection: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -SPACING.xl,
    marginBottom: -SPACING.sm,
  },
  hint: { maxWidth: '100%' },
});
