import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';

import { Icon } from '../content/icon';
import { Text } from '../content/text';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.error}>
      <Icon icon={CircleAlert} size={17} color="warning" />
      <Text variant="noteStrong" color="warning" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: SPACING.sm },
  message: { flexShrink: 1 },
});
