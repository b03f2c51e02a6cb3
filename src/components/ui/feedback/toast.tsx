import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { ToastContext, type ToastContent } from '@/hooks/ui/use-toast';

import { IconCircle } from '../content/icon-circle';
import { Text } from '../content/text';
import { Card } from '../layout/card';
import { Column } from '../layout/column';
import { SlideIn } from '../layout/slide-in';

const TONES = {
  success: { icon: Check, fill: 'good', color: 'onGood', role: 'status', durationMs: 3000 },
  error: {
    icon: TriangleAlert,
    fill: 'warning',
    color: 'onWarning',
    role: 'alert',
    durationMs: 6000,
  },
} as const;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(() => {
      setToast(null);
    }, TONES[toast.tone].durationMs);
    return () => {
      clearTimeout(timer);
    };
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

/** Sits under the header's buttons, where neither the keyboard nor the tab bar covers it. */
function Toast({ tone, message }: ToastContent): ReactNode {
  const insets = useSafeAreaInsets();
  const { icon, fill, color, role } = TONES[tone];
  useAnnouncement(message);

  return (
    <View
      style={[
        styles.overlay,
        { top: Math.max(insets.top, SPACING.xl) + SIZES.field + SPACING.section },
      ]}
    >
      <Column>
        <SlideIn initialOffsetY={-SPACING.section}>
          <Card accessible role={role} style={styles.toast}>
            <IconCircle icon={icon} fill={fill} color={color} size={32} />
            <Text variant="strong" style={styles.message}>
              {message}
            </Text>
          </Card>
        </SlideIn>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  toast: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xl },
  message: { flex: 1 },
});
