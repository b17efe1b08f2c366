import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CODE_LENGTH } from '../../lib/signIn.js';
import { useSendCode, useVerifyCode } from '../../state/account/signIn.js';
import { useServices } from '../../state/runtime.js';
import { Button } from '../ui/Button.jsx';
import { FieldError } from '../ui/FieldError.jsx';
import { Intro } from '../ui/Intro.jsx';
import { ScrollBody } from '../ui/ScrollBody.jsx';
import { Text } from '../ui/Text.jsx';
import { CodeInput } from './CodeInput.jsx';
import { ResendButton } from './ResendButton.jsx';

/** The second step of signing in by email. The last digit submits the code. */
export function CodeStep({ email, onSession, onChangeEmail }) {
  const { t } = useTranslation();
  const { backButton, toast } = useServices();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const verifyCode = useVerifyCode({ onSuccess: onSession, onRefused: () => setCode('') });
  const sendCode = useSendCode(() => {
    setCode('');
    setResendCount((count) => count + 1);
    toast.show({ message: t('account.code.resent') });
  });

  const handleBackPress = useEffectEvent(onChangeEmail);
  useEffect(() => backButton.intercept(() => handleBackPress()), [backButton]);

  function handleCodeChange(nextCode) {
    if (verifyCode.isPending) return;
    setCode(nextCode);
    sendCode.reset();
    if (nextCode.length === CODE_LENGTH) verifyCode.mutate({ email, code: nextCode });
    else verifyCode.reset();
  }

  function resendCode() {
    verifyCode.reset();
    sendCode.mutate(email);
  }

  return (
    <ScrollBody
      footer={
        <Button
          label={t('account.signIn.title')}
          disabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => verifyCode.mutate({ email, code })}
        />
      }
    >
      <Intro title={t('account.code.title')} message={t('account.code.sentTo')}>
        <Text variant="bodyStrong" align="center">
          {email}
        </Text>
      </Intro>
      <CodeInput
        label={t('account.code.label')}
        code={code}
        isInvalid={Boolean(verifyCode.fieldError)}
        onChangeCode={handleCodeChange}
      />
      <FieldError message={verifyCode.fieldError ?? sendCode.fieldError} />
      <View>
        <ResendButton key={resendCount} isLoading={sendCode.isPending} onPress={resendCode} />
        <Button
          variant="plain"
          isCompact
          label={t('account.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </ScrollBody>
  );
}
