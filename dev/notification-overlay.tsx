import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/controls/icon-button';
import { Card } from '@/components/ui/layout/card';
import { Column } from '@/components/ui/layout/column';
import { ListRow } from '@/components/ui/layout/list';
import { SPACING } from '@/constants/theme';
import { ThemeProvider } from '@/hooks/ui/use-theme';

import type { FakePushGateway } from './fake-push-gateway';

function NotificationList({ gateway }: { gateway: FakePushGateway }): ReactNode {
  const { t } = useTranslation();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const notifications = useStore(gateway.store, (state) => state.notifications);
  if (notifications.length === 0) return null;

  return (
    <ThemeProvider scheme={scheme}>
      <View style={styles.overlay}>
        <Column>
          {notifications.map((notification) => (
            <Card key={notification.id} isFlush>
              <ListRow
                title={notification.title}
                titleVariant="strong"
                subtitle={notification.body}
                onPress={() => {
                  gateway.tapNotification(notification);
                }}
                action={
                  <IconButton
                    icon={X}
                    variant="plain"
                    label={t('common.actions.close')}
                    onPress={() => {
                      gateway.dismissNotification(notification.id);
                    }}
                  />
                }
              />
            </Card>
          ))}
        </Column>
      </View>
    </ThemeProvider>
  );
}

/** Draws the fake's notifications where the operating system would show its banners. */
export function createNotificationOverlay(gateway: FakePushGateway): ReactNode {
  return <NotificationList gateway={gateway} />;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + SPACING.md,
    left: 0,
    right: 0,
  },
});
