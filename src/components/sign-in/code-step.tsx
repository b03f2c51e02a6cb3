import { usePreventRemove } from 'expo-router/react-navigation';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/text';
import { Button } from '@/components/ui/controls/button';
import { CodeField } from '@/components/ui/controls/code-field';
import { TextLink } from '@/components/ui/controls/text-link';
import {
  useCodeRequestMutation,
  useCodeSignInMutation,
  type PlatformCredential,
} from '@/hooks/account/use-sign-in';
import { useToast } from '@/hooks/ui/use-toast';
import { hasErrorCode } from '@/services/api/api-error';

import { RequestErrorBanner } from './request-error-banner';
import { ResumeNote } from './resume-note';
import { StepIntro } from './step-intro';

const CODE_LENGTH = 6;

interface CodeStepProps {
  email: string;
  credentialToLink?: PlatformCredential;
  /** Called for Android's back button and the iOS back swipe, in place of closing the screen. */
  onBack: () => void;
}

/** Returns null unless `error` is the server's refusal of `code`. */
function getRefusalText(
  error: Error | null,
  code: string | undefined,
  t: TFunction,
): string | null {
  if (hasErrorCode(error, 'code_incorrect')) return t('account.code.incorrect', { code });
  if (hasErrorCode(error, 'code_expired')) return t('account.code.expired');
  return null;
}

export function CodeStep({ email, credentialToLink, onBack }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const signIn = useCodeSignInMutation();
  const codeRequest = useCodeRequestMutation();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const refusalText = getRefusalText(signIn.error, signIn.variables?.code, t);
  const codeErrorText = isIncomplete ? t('account.code.incomplete') : refusalText;
  const requestError = codeRequest.error ?? (refusalText ? null : signIn.error);

  usePreventRemove(true, onBack);

  function submitCode(submittedCode: string): void {
    setIsIncomplete(submittedCode.length < CODE_LENGTH);
    if (submittedCode.length < CODE_LENGTH || signIn.isPending) return;
    codeRequest.reset();
    signIn.mutate(
      { email, code: submittedCode, credentialToLink },
      {
        onError(error) {
          // Paste and autofill append, so they need an empty field.
          if (getRefusalText(error, submittedCode, t)) setCode('');
        },
      },
    );
  }

  function handleChangeText(nextCode: string): void {
    if (nextCode === code) return;
    setCode(nextCode);
    setIsIncomplete(false);
    if (signIn.isError) signIn.reset();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess() {
        setCode('');
        setIsIncomplete(false);
        signIn.reset();
        showToast({ tone: 'success', message: t('account.code.resent') });
      },
    });
  }

  return (
    <>
      <StepIntro title={t('account.code.title')}>
        {t('account.code.message')}
        {'\n'}
        <Text variant="strong">{email}</Text>
      </StepIntro>
      <CodeField
        label={t('account.code.label')}
        digitCount={CODE_LENGTH}
        value={code}
        onChangeText={handleChangeText}
        error={codeErrorText}
        autoFocus
      />
      {requestError && <RequestErrorBanner error={requestError} />}
      {!requestError && !codeErrorText && <ResumeNote />}
      <Button
        label={t('account.signIn')}
        onPress={() => {
          submitCode(code);
        }}
        isLoading={signIn.isPending}
      />
      <TextLink
        label={t('account.code.resend')}
        onPress={resendCode}
        isDisabled={codeRequest.isPending || signIn.isPending}
      />
    </>
  );
}
