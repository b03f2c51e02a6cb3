import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { Field } from '@/components/ui/controls/field';
import { useDisplayNameMutation } from '@/hooks/account/use-account';
import { hasErrorCode } from '@/services/api/api-error';
import { getErrorText } from '@/services/error-text';

const MAX_NAME_LENGTH = 40;

interface DisplayNameFormProps {
  defaultName?: string | null;
  submitLabel: string;
  onSaved?: () => void;
}

export function DisplayNameForm({
  defaultName,
  submitLabel,
  onSaved,
}: DisplayNameFormProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: saveName, reset: resetMutation, error, isPending } = useDisplayNameMutation();
  const [typedName, setTypedName] = useState<string | null>(null);
  const name = typedName ?? defaultName ?? '';

  function getNameErrorText(): string {
    if (name.length > MAX_NAME_LENGTH) return t('account.name.tooLong', { limit: MAX_NAME_LENGTH });
    if (hasErrorCode(error, 'invalid_request')) return t('account.name.invalid');
    return getErrorText(error, t);
  }

  function handleChangeText(text: string): void {
    setTypedName(text);
    if (error) resetMutation();
  }

  function handleSubmit(): void {
    if (!isPending) saveName(name, { onSuccess: onSaved });
  }

  return (
    <>
      <Field
        label={t('account.name.label')}
        value={name}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        error={error && getNameErrorText()}
        characterLimit={MAX_NAME_LENGTH}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        autoFocus
      />
      <Button label={submitLabel} onPress={handleSubmit} isLoading={isPending} />
    </>
  );
}
