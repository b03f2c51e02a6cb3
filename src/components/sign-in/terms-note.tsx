import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { SPACING } from '@/constants/theme';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function TermsNote(): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.note}>
      <Text variant="note" color="textSecondary" align="center">
        {t('account.email.terms')}
      </Text>
      <View style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <TextLink
            key={page}
            isSmall
            label={t(`legal.${page}.title`)}
            onPress={() => {
              router.navigate(`/legal/${page}`);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: 'auto', paddingTop: SPACING.xl },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.section,
  },
});
