import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { SPOT_TAB_TOP_PADDING } from '@/components/spot/spot-tab';
import { Text } from '@/components/ui/content/text';
import { IconButton } from '@/components/ui/controls/icon-button';
import { TextLink } from '@/components/ui/controls/text-link';
import { Spinner } from '@/components/ui/feedback/spinner';
import { SIZES, SPACING } from '@/constants/theme';
import type { ChatMessage } from '@/domain/community/chat';
import type { ChatRow } from '@/domain/community/chat-rows';
import { useOlderPageMutation } from '@/hooks/community/use-chat';
import { useCurrentSpot } from '@/hooks/spots/use-current-spot';
import { useErrorToast } from '@/hooks/ui/use-error-toast';

import { DaySeparator } from './day-separator';
import { MessageRow } from './message-row';
import { UnsentMessageRow } from './unsent-message-row';

/** Within this share of its height from the end, the list follows new messages. */
const AUTOSCROLL_THRESHOLD = 0.25;
const CONTENT_POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
  // An animation would lag behind the keyboard, which resizes the list.
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  rows: ChatRow[];
  hasOlderPage: boolean;
  flagCountsByMessageId: Map<string, number>;
  onSelectMessage: (message: ChatMessage) => void;
}

export function MessageList({
  rows,
  hasOlderPage,
  flagCountsByMessageId,
  onSelectMessage,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const olderPage = useOlderPageMutation(useCurrentSpot().id);
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const lastRow = rows.at(-1);
  const lastUnsentId = lastRow?.type === 'unsent' ? lastRow.message.id : null;

  useEffect(() => {
    if (lastUnsentId) listRef.current?.scrollToEnd({ animated: false });
  }, [lastUnsentId]);

  function loadOlderPage(): void {
    if (hasOlderPage && !olderPage.isPending)
      olderPage.mutate(undefined, { onError: showErrorToast });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement: viewport } = nativeEvent;
    const distanceToEnd = contentSize.height - viewport.height - contentOffset.y;
    setIsScrolledBack(distanceToEnd > AUTOSCROLL_THRESHOLD * viewport.height);
  }

  function renderRow({ item: row }: ListRenderItemInfo<ChatRow>): ReactElement {
    if (row.type === 'unsent') {
      return (
        <View style={styles.row}>
          <UnsentMessageRow message={row.message} />
        </View>
      );
    }
    const flagCount = flagCountsByMessageId.get(row.message.id) ?? 0;
    return (
      <View style={styles.row}>
        {row.separatorDate !== null && <DaySeparator date={row.separatorDate} />}
        <MessageRow message={row.message} flagCount={flagCount} onSelect={onSelectMessage} />
      </View>
    );
  }

  function renderHeaderContent(): ReactNode {
    if (olderPage.isPending) return <Spinner label={t('ui.loading')} />;
    if (hasOlderPage)
      return <TextLink isSmall label={t('chat.loadOlder')} onPress={loadOlderPage} />;
    return (
      <Text variant="note" color="textSecondary" align="center">
        {t('chat.publicNotice')}
      </Text>
    );
  }

  return (
    <View style={styles.list}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.message.id}
        getItemType={(row) => row.type}
        ListHeaderComponent={<View style={styles.header}>{renderHeaderContent()}</View>}
        maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
        onStartReached={loadOlderPage}
        onScroll={handleScroll}
        keyboardDismissMode="on-drag"
      />
      {isScrolledBack && (
        <IconButton
          icon={ArrowDown}
          label={t('chat.scrollToNewest')}
          onPress={() => listRef.current?.scrollToEnd()}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The scroll indicator runs along the screen's edge, outside the column's gutters.
  list: { flex: 1, marginHorizontal: -SPACING.gutter },
  header: {
    minHeight: SIZES.touchTarget,
    marginTop: SPOT_TAB_TOP_PADDING,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
  },
  row: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  scrollButton: { position: 'absolute', right: SPACING.gutter, bottom: SPACING.md },
});
