import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/content/icon';
import { Quote } from '@/components/ui/content/quote';
import { TextLink } from '@/components/ui/controls/text-link';
import { BottomSheet } from '@/components/ui/layout/bottom-sheet';
import { ListGroup, ListRow } from '@/components/ui/layout/list';
import { SPACING } from '@/constants/theme';
import { getAuthorName } from '@/domain/community/author-name';
import type { ChatMessage } from '@/domain/community/chat';
import { listMessageActions, type MessageAction } from '@/domain/community/message-actions';
import { useRequireSignIn } from '@/hooks/account/use-require-sign-in';
import { useSession } from '@/hooks/account/use-session';
import { useBlockMutation } from '@/hooks/community/use-blocked-users';
import { useModerationMutation } from '@/hooks/community/use-message-moderation';
import { useErrorToast } from '@/hooks/ui/use-error-toast';
import { useToast } from '@/hooks/ui/use-toast';

const ACTION_STYLES = {
  flag: { icon: Flag, color: 'text' },
  hide: { icon: EyeOff, color: 'warning' },
  keep: { icon: Check, color: 'text' },
  block: { icon: Ban, color: 'warning' },
} as const;

interface MessageActionsSheetProps {
  isVisible: boolean;
  message: ChatMessage;
  isFlagged: boolean;
  onClose: () => void;
}

/** Stays mounted while closed, so that a guest's action completes after sign-in. */
export function MessageActionsSheet({
  isVisible,
  message,
  isFlagged,
  onClose,
}: MessageActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const requireSignIn = useRequireSignIn();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const blockMutation = useBlockMutation();
  const moderationMutation = useModerationMutation();
  const name = getAuthorName(message.author, t);

  function runAction(action: MessageAction): void {
    const callbacks = {
      onSuccess: () => {
        showToast({ tone: 'success', message: t(`chat.actions.${action}.done`, { name }) });
      },
      onError: showErrorToast,
    };
    if (action !== 'block') {
      moderationMutation.mutate({ action, messageId: message.id }, callbacks);
    } else if (message.author) {
      blockMutation.mutate({ userId: message.author.id, isBlocked: true }, callbacks);
    }
  }

  function selectAction(action: MessageAction): void {
    onClose();
    requireSignIn('moderation', () => {
      runAction(action);
    });
  }

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} title={t('chat.actions.title', { name })}>
      <Quote text={message.text} />
      <ListGroup>
        {listMessageActions(message, user, isFlagged).map((action) => (
          <ListRow
            key={action}
            title={t(`chat.actions.${action}.title`, { name })}
            titleVariant="strong"
            titleColor={ACTION_STYLES[action].color}
            subtitle={t(`chat.actions.${action}.effect`)}
            leading={<Icon {...ACTION_STYLES[action]} />}
            hasChevron={false}
            onPress={() => {
              selectAction(action);
            }}
          />
        ))}
      </ListGroup>
      <TextLink label={t('common.actions.cancel')} onPress={onClose} style={styles.cancelLink} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  cancelLink: { marginBottom: -SPACING.lg },
});
