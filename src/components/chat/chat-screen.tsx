import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SpotTab } from '@/components/spot/spot-tab';
import { Banner } from '@/components/ui/feedback/banner';
import { QueryBanner } from '@/components/ui/feedback/query-banner';
import { SPACING } from '@/constants/theme';
import type { ChatMessage } from '@/domain/community/chat';
import { buildChatRows } from '@/domain/community/chat-rows';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useBlockedUsers } from '@/hooks/community/use-blocked-users';
import { useChat } from '@/hooks/community/use-chat';
import { useFlaggedMessages } from '@/hooks/community/use-message-moderation';
import { useUnsentMessages } from '@/hooks/community/use-send-message';
import { useCurrentSpot } from '@/hooks/spots/use-current-spot';
import { useBottomClearance } from '@/hooks/ui/use-bottom-clearance';

import { ChatPlaceholder } from './chat-placeholder';
import { Composer } from './composer';
import { MessageActionsSheet } from './message-actions-sheet';
import { MessageList } from './message-list';

export function ChatScreen(): ReactNode {
  const { t } = useTranslation();
  const spot = useCurrentSpot();
  const isOnline = useIsOnline();
  const bottomClearance = useBottomClearance();
  const query = useChat(spot.id);
  const unsentMessages = useUnsentMessages(spot.id, query.data);
  const flaggedMessages = useFlaggedMessages(spot.id);
  const { data: blockedUsers } = useBlockedUsers();
  const [selectedMessage, setSelectedMessage] = useState<ChatMessage | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  // Live events are the same for everyone, so they include the messages of blocked users.
  const messages = (query.data?.messages ?? []).filter(
    ({ author }) => !blockedUsers?.some(({ id }) => id === author?.id),
  );
  const rows = buildChatRows(messages, unsentMessages, spot.timeZone);
  const hasOlderPage = Boolean(query.data?.olderPageCursor);
  const nextFlaggedMessage = flaggedMessages[0]?.message;

  function openActionsSheet(message: ChatMessage): void {
    setSelectedMessage(message);
    setIsSheetVisible(true);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The tab bar hides, so the keyboard may cover its clearance.
      keyboardVerticalOffset={SPACING.lg - bottomClearance}
      style={styles.screen}
    >
      <SpotTab isScrollable={false}>
        <View style={styles.screen}>
          {query.data && (rows.length > 0 || hasOlderPage) ? (
            <MessageList
              rows={rows}
              hasOlderPage={hasOlderPage}
              flagCountsByMessageId={
                new Map(flaggedMessages.map(({ message, flagCount }) => [message.id, flagCount]))
              }
              onSelectMessage={openActionsSheet}
            />
          ) : (
            <ChatPlaceholder query={query} />
          )}
          <View style={[styles.footer, { paddingBottom: bottomClearance }]}>
            {nextFlaggedMessage && (
              <Banner
                tone="info"
                icon={Flag}
                title={t('chat.flaggedCount', { count: flaggedMessages.length })}
                action={{
                  label: t('chat.review'),
                  onPress: () => {
                    openActionsSheet(nextFlaggedMessage);
                  },
                }}
              />
            )}
            {isOnline || !query.data ? (
              <QueryBanner query={query} />
            ) : (
              <Banner tone="offline" title={t('ui.offline')} detail={t('chat.offline')} />
            )}
            <Composer isSendingAvailable={isOnline && !query.isLoadingError} />
          </View>
        </View>
      </SpotTab>
      {selectedMessage && (
        <MessageActionsSheet
          isVisible={isSheetVisible}
          message={selectedMessage}
          isFlagged={flaggedMessages.some(({ message }) => message.id === selectedMessage.id)}
          onClose={() => {
            setIsSheetVisible(false);
          }}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
});
