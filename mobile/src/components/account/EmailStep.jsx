import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { emailFormSchema } from '../../lib/signIn.js';
import { useSendCode, useSignInMethods } from '../../state/account/signIn.js';
import { useIsOnline } from '../../state/queries.js';
import { Button } from '../ui/Button.jsx';
import { Intro } from '../ui/Intro.jsx';
import { Notice } from '../ui/Notice.jsx';
import { ScrollBody } from '../ui/ScrollBody.jsx';
import { TextField } from '../ui/TextField.jsx';
import { AppleSignInButton } from './AppleSignInButton.jsx';

const REASON_ICONS = { general: 'cloud-done-outline', pro: 'sparkles', signedOut: 'key-outline' };

/** The first step of signing in: an email address for a code, or Apple. */
export function EmailStep({ reason, defaultEmail, onCodeSent, onSession }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const methods = useSignInMethods();
  const sendCode = useSendCode(onCodeSent);
  const { control, handleSubmit } = useForm({
    defaultValues: { email: defaultEmail },
    resolver: zodResolver(emailFormSchema),
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const submitForm = handleSubmit(({ email }) => !sendCode.isPending && sendCode.mutate(email));
  const knownReason = Object.hasOwn(REASON_ICONS, reason) ? reason : 'general';

  return (
    <ScrollBody
      footer={
        methods.email && (
          <Button
            label={t('account.email.send')}
            isLoading={sendCode.isPending}
            onPress={submitForm}
          />
        )
      }
    >
      <Intro
        icon={REASON_ICONS[knownReason]}
        title={t(`account.reasons.${knownReason}.title`)}
        message={t(`account.reasons.${knownReason}.message`)}
      />
      {methods.email ? (
        <TextField
          label={t('account.email.label')}
          hint={t('account.email.hint')}
          placeholder={t('account.email.placeholder')}
          error={fieldState.error ? t(fieldState.error.message) : sendCode.fieldError}
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={submitForm}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint="send"
          inputMode="email"
        />
      ) : (
        <Notice
          icon="mail-outline"
          title={t('account.errors.emailSignInUnavailable')}
          message={t('account.signIn.worksLocally')}
        />
      )}
      {methods.apple && <AppleSignInButton onSession={onSession} />}
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          title={t('common.offline.title')}
          message={t('account.signIn.worksLocally')}
        />
      )}
    </ScrollBody>
  );
}
