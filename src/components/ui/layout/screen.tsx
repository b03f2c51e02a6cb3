import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { useScrollThreshold } from '@/hooks/ui/use-scroll-threshold';
import { useTheme } from '@/hooks/ui/use-theme';

import { HeaderBar, type HeaderBarProps } from './header-bar';
import { PageBody, type PageBodyProps } from './page-body';

export type ScreenProps = HeaderBarProps & PageBodyProps;

export function Screen(props: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const { isExceeded: isScrolled, handleScroll } = useScrollThreshold(SPACING.xs);

  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <View style={[styles.header, { borderColor: isScrolled ? colors.outline : colors.page }]}>
        <HeaderBar {...props} />
      </View>
      <PageBody {...props} onScroll={handleScroll} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { borderBottomWidth: SIZES.outline },
});
