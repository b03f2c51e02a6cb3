import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCALLOP_EDGE_HEIGHT, SkyHeader } from '@/components/scene/sky-header';
import { PageBody, type PageBodyProps } from '@/components/ui/layout/page-body';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { useSpotHeader } from './use-spot-header';

/** Keeps content clear of the header's edge. A tab with its own list applies it to that list. */
export const SPOT_TAB_TOP_PADDING = SCALLOP_EDGE_HEIGHT + SPACING.xxl;

export function SpotTab(bodyProps: PageBodyProps): ReactNode {
  const { colors } = useTheme();
  const headerProps = useSpotHeader();

  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <SkyHeader sky="clear" hasEdge {...headerProps} />
      <PageBody contentTop={SPOT_TAB_TOP_PADDING} {...bodyProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
