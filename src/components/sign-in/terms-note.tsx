import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LegalLinks } from '@/components/legal/legal-links';
import { Text } from '@/components/ui/content/text';
import { SPACING } from '@/constants/theme';

export function TermsNote(): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.note}>
      <Text variant="note" color="textSecondary" align="center">
        {t('account.email.terms')}
      </Text>
      <LegalLinks pages={['terms', 'privacy']} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: 'auto', paddingTop: SPACING.xl },
});
