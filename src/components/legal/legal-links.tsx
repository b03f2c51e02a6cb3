import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '@/components/ui/controls/text-link';
import { SPACING } from '@/constants/theme';

export function LegalLinks({ pages }: { pages: ('safety' | 'privacy' | 'terms')[] }): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.links}>
      {pages.map((page) => (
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
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.gutter,
  },
});
