import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSwitchSheet } from '../src/components/account/AccountSwitchSheet.jsx';
import { CodeStep } from '../src/components/account/CodeStep.jsx';
import { EmailStep } from '../src/components/account/EmailStep.jsx';
import { navigateBack } from '../src/components/ui/navigateBack.js';
import { Screen } from '../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../src/components/ui/ScreenHeader.jsx';
import { isAppPath } from '../src/lib/signIn.js';
import { useSessionStart } from '../src/state/account/signIn.js';
import { useIsSignedIn } from '../src/state/session.js';

/** Parameters: `next` is the path to resume at, `reason` selects the wording, `email` prefills. */
export default function SignInScreen() {
  const { t } = useTranslation();
  const { next, reason, email: initialEmail = '' } = useLocalSearchParams();
  const isSignedIn = useIsSignedIn();
  const sessionStart = useSessionStart();
  const [{ email, isCodeSent }, setStep] = useState({ email: initialEmail, isCodeSent: false });
  const showEmailStep = () => setStep({ email, isCodeSent: false });

  useFocusEffect(
    useCallback(() => {
      if (!isSignedIn) return;
      if (isAppPath(next)) router.dismissTo(next);
      else navigateBack();
    }, [isSignedIn, next]),
  );

  function cancelSwitch() {
    sessionStart.cancelSwitch();
    showEmailStep();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('account.signIn.title')}
        onBack={isCodeSent ? showEmailStep : navigateBack}
      />
      {isCodeSent ? (
        <CodeStep
          email={email}
          onSession={sessionStart.offerSession}
          onChangeEmail={showEmailStep}
        />
      ) : (
        <EmailStep
          reason={reason}
          defaultEmail={email}
          onCodeSent={(sentEmail) => setStep({ email: sentEmail, isCodeSent: true })}
          onSession={sessionStart.offerSession}
        />
      )}
      <AccountSwitchSheet
        pendingSwitch={sessionStart.pendingSwitch}
        isLoading={sessionStart.isSwitching}
        onConfirm={sessionStart.confirmSwitch}
        onClose={cancelSwitch}
      />
    </Screen>
  );
}
