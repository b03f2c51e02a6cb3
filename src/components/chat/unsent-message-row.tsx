import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { FieldError } from '@/components/ui/controls/field-error';
import { TextLink } from '@/components/ui/controls/text-link';
import { SPACING } from '@/constants/theme';
import type { UnsentMessage } from '@/domain/community/chat';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useSendMessage } from '@/hooks/community/use-send-message';
import { deleteUnsentMessage } from '@/services/chat/unsent-message-store';

import { Bubble } from './bubble';

export function UnsentMessageRow({ message }: { message: UnsentMessage }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sendMessage = useSendMessage();

  if (message.status === 'sending') {
    return (
      <Bubble isOwn fill="windArea" style={styles.dashed}>
        <Text>{message.text}</Text>
        <Text variant="caption" align="right">
          {t('chat.unsent.sending')}
        </Text>
      </Bubble>
    );
  }

  return (
    <View style={styles.failure}>
      <Bubble isOwn fill="warningSurface" style={[styles.dashed, styles.failedBubble]}>
        <Text selectable>{message.text}</Text>
      </Bubble>
      <FieldError message={t(`chat.unsent.${message.status}`)} />
      <View style={styles.actions}>
        <TextLink
          isSmall
          color="textSecondary"
          label={t('chat.unsent.discard')}
          onPress={() => {
            deleteUnsentMessage(message.id);
          }}
        />
        <TextLink
          isSmall
          icon={RotateCw}
          label={t('chat.unsent.retry')}
          isDisabled={!isOnline}
          onPress={() => {
            sendMessage(message);
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dashed: { borderStyle: 'dashed' },
  failure: { alignItems: 'flex-end' },
  failedBubble: { marginBottom: SPACING.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.section,
  },
});
