import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { IconButton } from '@/components/ui/controls/icon-button';
import { Card } from '@/components/ui/layout/card';
import { SPACING } from '@/constants/theme';

interface PromptCardProps {
  spotName: string;
  question: string;
  onDismiss: () => void;
  children: ReactNode;
}

export function PromptCard({
  spotName,
  question,
  onDismiss,
  children,
}: PromptCardProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="label" color="textSecondary">
            {spotName}
          </Text>
          <Text role="heading" variant="heading">
            {question}
          </Text>
        </View>
        <IconButton
          variant="plain"
          icon={X}
          label={t('report.prompt.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  texts: { flex: 1, gap: SPACING.xxs },
  dismiss: { marginTop: -SPACING.lg, marginRight: -SPACING.lg },
});
