import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/content/avatar';
import { Icon } from '@/components/ui/content/icon';
import { Text } from '@/components/ui/content/text';
import { SPACING } from '@/constants/theme';
import { getAuthorName } from '@/domain/community/author-name';
import type { ChatMessage } from '@/domain/community/chat';
import { useSession } from '@/hooks/account/use-session';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useCurrentSpot } from '@/hooks/spots/use-current-spot';

import { Bubble } from './bubble';

interface MessageRowProps {
  message: ChatMessage;
  flagCount: number;
  onSelect: (message: ChatMessage) => void;
}

export function MessageRow({ message, flagCount, onSelect }: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatters();
  const { timeZone } = useCurrentSpot();
  const { user } = useSession();
  const { author, text, sentAt } = message;

  const isOwn = user !== null && author?.id === user.id;
  const hasActions = !isOwn || user.isModerator;
  const name = isOwn ? t('common.authors.own') : getAuthorName(author, t);
  const time = formatTimeOfDay(sentAt, timeZone);
  const flagText = flagCount > 0 ? t('chat.flagCount', { count: flagCount }) : null;
  const unflaggedFill = isOwn ? 'windArea' : 'card';

  function handleSelect(): void {
    onSelect(message);
  }

  return (
    <View style={!isOwn && styles.receivedRow}>
      {!isOwn && <Avatar name={author?.displayName ?? null} />}
      <Bubble
        isOwn={isOwn}
        fill={flagText ? 'warningSurface' : unflaggedFill}
        aria-label={[name, text, time, flagText].filter(Boolean).join(', ')}
        accessibilityHint={hasActions ? t('chat.actions.hint') : undefined}
        onSelect={hasActions ? handleSelect : undefined}
      >
        {!isOwn && (
          <View style={styles.line}>
            <Text variant="noteStrong" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Text variant="note" color="textSecondary">
              {time}
            </Text>
          </View>
        )}
        <Text selectable={!hasActions}>{text}</Text>
        {isOwn && (
          <Text variant="caption" align="right">
            {time}
          </Text>
        )}
        {flagText !== null && (
          <View style={styles.line}>
            <Icon icon={Flag} size={14} color="warning" isFilled />
            <Text variant="noteStrong">{flagText}</Text>
          </View>
        )}
      </Bubble>
    </View>
  );
}

const styles = StyleSheet.create({
  receivedRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1 },
});
