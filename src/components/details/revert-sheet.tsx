import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Quote } from '@/components/ui/content/quote';
import { ConfirmationSheet } from '@/components/ui/layout/confirmation-sheet';
import { isConflictError, useRevertDetailMutation } from '@/hooks/community/use-spot-details';
import { useToast } from '@/hooks/ui/use-toast';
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
  const showToast = useToast();
  const mutation = useRevertDetailMutation(params);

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
      <Quote text={text} />
    </ConfirmationSheet>
  );
}
