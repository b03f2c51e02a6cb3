import { randomUUID } from 'expo-crypto';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FieldError } from '@/components/ui/controls/field-error';
import { IconButton } from '@/components/ui/controls/icon-button';
import { InputBox } from '@/components/ui/controls/input-box';
import { SIZES, SPACING } from '@/constants/theme';
import { MAX_MESSAGE_LENGTH } from '@/domain/community/chat';
import { useRequireSignIn } from '@/hooks/account/use-require-sign-in';
import { useSendMessage } from '@/hooks/community/use-send-message';
import { useCurrentSpot } from '@/hooks/spots/use-current-spot';
import { chatDraftStore, deleteDraft, saveDraft } from '@/services/draft-stores';

/** The draft stays editable while sending is unavailable. */
export function Composer({ isSendingAvailable }: { isSendingAvailable: boolean }): ReactNode {
  const { t } = useTranslation();
  const { id: spotId } = useCurrentSpot();
  const requireSignIn = useRequireSignIn();
  const sendMessage = useSendMessage();
  const draft = useStore(chatDraftStore, (drafts) => drafts[spotId] ?? '');

  const text = draft.trim();
  const excessLength = text.length - MAX_MESSAGE_LENGTH;
  const canSend = isSendingAvailable && text !== '' && excessLength <= 0;

  function handleSend(): void {
    requireSignIn('chat', (user) => {
      sendMessage({ id: randomUUID(), spotId, userId: user.id, text });
      deleteDraft(chatDraftStore, spotId);
    });
  }

  return (
    <>
      {excessLength > 0 && (
        <FieldError message={t('chat.composer.tooLong', { count: excessLength })} />
      )}
      <View style={styles.row}>
        <InputBox
          isCapsule
          multiline
          // Only a draft makes the field grow, not its placeholder.
          numberOfLines={draft === '' ? 1 : undefined}
          label={t('chat.composer.label')}
          placeholder={t('chat.composer.placeholder')}
          value={draft}
          onChangeText={(value) => {
            saveDraft(chatDraftStore, spotId, value);
          }}
          style={styles.input}
        />
        <IconButton
          icon={Send}
          label={t('chat.composer.send')}
          variant={canSend ? 'primary' : 'secondary'}
          isDisabled={!canSend}
          onPress={handleSend}
          style={styles.sendButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  input: { flex: 1 },
  sendButton: { width: SIZES.field, height: SIZES.field },
});
