import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplayNameForm } from '@/components/account/display-name-form';
import { Screen } from '@/components/ui/layout/screen';
import { useSession } from '@/hooks/account/use-session';
import { usePlatformSignInMutation } from '@/hooks/account/use-sign-in';
import { goBack } from '@/services/navigation';

import { CodeStep } from './code-step';
import { EmailForm } from './email-form';
import { PlatformOption } from './platform-option';
import { ResumeNote } from './resume-note';
import { StepIntro } from './step-intro';
import { TermsNote } from './terms-note';
import { useSignInReason } from './use-sign-in-reason';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const reason = useSignInReason();
  const platformSignIn = usePlatformSignInMutation();
  const [typedEmail, setTypedEmail] = useState<string | null>(null);
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  const { identity, credentialToLink } = platformSignIn.data ?? {};

  function closeCodeStep(): void {
    setCodeRecipient(null);
  }

  if (user?.displayName) {
    return (
      <Screen>
        <WelcomeStep displayName={user.displayName} />
      </Screen>
    );
  }

  if (user) {
    return (
      <Screen onBack={goBack}>
        <StepIntro title={t('account.name.title')}>{t('account.name.message')}</StepIntro>
        <DisplayNameForm
          defaultName={identity?.givenName}
          submitLabel={t('common.actions.continue')}
        />
        <ResumeNote />
      </Screen>
    );
  }

  if (codeRecipient !== null) {
    return (
      <Screen onBack={closeCodeStep}>
        <CodeStep
          email={codeRecipient}
          credentialToLink={credentialToLink}
          onBack={closeCodeStep}
        />
      </Screen>
    );
  }

  const signInIntro = reason === 'expired' ? 'expired' : 'signIn';
  const intro = credentialToLink ? 'link' : signInIntro;
  return (
    <Screen onBack={goBack}>
      <StepIntro title={t(`account.intros.${intro}.title`)}>
        {t(`account.intros.${intro}.message`)}
      </StepIntro>
      <EmailForm
        email={typedEmail ?? identity?.email ?? ''}
        onChangeEmail={setTypedEmail}
        onCodeSent={setCodeRecipient}
      />
      {!credentialToLink && <PlatformOption mutation={platformSignIn} />}
      <TermsNote />
    </Screen>
  );
}

/** Closes the screen, and is visible during that transition. */
function WelcomeStep({ displayName }: { displayName: string }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) goBack();
  }, [isFocused]);

  return <StepIntro title={t('account.welcome', { displayName })} />;
}
