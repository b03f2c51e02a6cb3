import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { isConflictError, useRevertDetail } from '@/hooks/use-spot-details';
import { useTheme } from '@/hooks/use-theme';
import { useToast } from '@/hooks/use-toast';
import { getErrorText } from '@/services/error-text';

import type { DetailScreenProps } from './detail-route';

export interface RevertRequest {
  baseRevision: number;
  restoredRevision: number;
  /** The value of `restoredRevision` as the history shows it. */
  text: string;
}

interface RevertSheetProps extends DetailScreenProps {
  request: RevertRequest;
  onClose: () => void;
}

export function RevertSheet({
  params,
  request: { text, ...revisions },
  onClose,
}: RevertSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useToast();
  const mutation = useRevertDetail(params);

  function revertDetail(): void {
    mutation.mutate(revisions, {
      onSuccess() {
        onClose();
        showToast({ tone: 'success', message: t('details.history.restored') });
      },
      onError(error) {
        if (!isConflictError(error)) return;
        onClose();
        showToast({ tone: 'error', message: t('details.history.conflict') });
      },
    });
  }

  return (
    <ConfirmationSheet
      isVisible
      title={t('details.history.confirmTitle')}
      message={t('details.history.confirmMessage')}
      confirmLabel={t('details.history.confirm')}
      error={mutation.error && getErrorText(mutation.error, t)}
      isLoading={mutation.isPending}
      onConfirm={revertDetail}
      onClose={onClose}
    >
      <View style={[styles.quote, { backgroundColor: colors.inset }]}>
        <Text>{text}</Text>
      </View>
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  quote: { padding: SPACING.xl, borderRadius: RADII.badge },
});
