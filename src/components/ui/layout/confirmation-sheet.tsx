import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Button } from '../controls/button';
import { FieldError } from '../controls/field-error';
import { TextLink } from '../controls/text-link';
import { BottomSheet, type BottomSheetProps } from './bottom-sheet';

interface ConfirmationSheetProps extends BottomSheetProps {
  confirmLabel: string;
  confirmIcon?: LucideIcon;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
}

export function ConfirmationSheet({
  confirmLabel,
  confirmIcon,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  error,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <BottomSheet {...sheetProps}>
      {children}
      {error ? <FieldError message={error} /> : null}
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        icon={confirmIcon}
        label={confirmLabel}
        onPress={onConfirm}
        isLoading={isLoading}
      />
      <TextLink
        label={cancelLabel ?? t('common.actions.cancel')}
        onPress={sheetProps.onClose}
        style={styles.cancelLink}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  cancelLink: { marginTop: -SPACING.xs, marginBottom: -SPACING.lg },
});
