import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { Field } from '@/components/ui/controls/field';
import { useCodeRequestMutation } from '@/hooks/account/use-sign-in';
import { hasErrorCode } from '@/services/api/api-error';

import { RequestErrorBanner } from './request-error-banner';
import { ResumeNote } from './resume-note';

interface EmailFormProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onCodeSent: (recipient: string) => void;
}

export function EmailForm({ email, onChangeEmail, onCodeSent }: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: requestCode, reset: resetRequest, error, isPending } = useCodeRequestMutation();
  const isEmailInvalid = hasErrorCode(error, 'invalid_request');

  function handleChangeText(text: string): void {
    onChangeEmail(text);
    if (error) resetRequest();
  }

  function openCodeStep(): void {
    onCodeSent(email.trim());
  }

  function handleSubmit(): void {
    if (!isPending) requestCode(email, { onSuccess: openCodeStep });
  }

  return (
    <>
      <Field
        label={t('account.email.label')}
        value={email}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        error={isEmailInvalid ? t('account.email.invalid') : null}
        hint={t('account.email.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {error && !isEmailInvalid && (
        <RequestErrorBanner
          error={error}
          rateLimitAction={{ label: t('account.email.enterCode'), onPress: openCodeStep }}
        />
      )}
      <Button label={t('account.email.submit')} onPress={handleSubmit} isLoading={isPending} />
      <ResumeNote />
    </>
  );
}
