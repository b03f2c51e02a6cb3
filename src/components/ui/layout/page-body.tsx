import { useState, type ReactNode, type Ref } from 'react';
import { RefreshControl, StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SIZES, SPACING } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/ui/use-bottom-clearance';
import { useTheme } from '@/hooks/ui/use-theme';

import { Column } from './column';

export interface PageBodyProps {
  /** False for a screen with its own list, which then applies `useBottomClearance` itself. */
  isScrollable?: boolean;
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Stays at the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children?: ReactNode;
}

interface ScrollingProps {
  /** Full-width content above the column. */
  hero?: ReactNode;
  /** Space above the scrolling column. A negative value makes it overlap `hero`. */
  contentTop?: number;
  onScroll?: ScrollViewProps['onScroll'];
}

export function PageBody({
  isScrollable = true,
  onRefresh,
  footer,
  scrollRef,
  hero,
  contentTop = SPACING.xs,
  onScroll,
  children,
}: PageBodyProps & ScrollingProps): ReactNode {
  const { colors } = useTheme();
  const bottomClearance = useBottomClearance();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const pageStyle = { backgroundColor: colors.page };

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => {
      setIsRefreshing(false);
    });
  }

  if (!isScrollable) return <Column style={styles.fill}>{children}</Column>;

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={SIZES.button + footerHeight}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onScroll={onScroll}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={handleRefresh}
              tintColor={colors.text}
            />
          )
        }
      >
        {hero}
        <View
          style={[
            styles.content,
            pageStyle,
            { paddingBottom: footer ? SPACING.xl : bottomClearance },
          ]}
        >
          <Column style={[styles.content, { marginTop: contentTop }]}>{children}</Column>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomClearance - SPACING.xl }}
          style={[pageStyle, { paddingBottom: bottomClearance }]}
        >
          <Column
            onLayout={(event) => {
              setFooterHeight(event.nativeEvent.layout.height);
            }}
            style={styles.footer}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  footer: { gap: SPACING.xs, paddingTop: SPACING.md },
});
