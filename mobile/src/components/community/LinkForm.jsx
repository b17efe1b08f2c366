import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError.js';
import { linkFormSchema, MAX_USERNAME_LENGTH } from '../../lib/community.js';
import { useLinkAccount } from '../../state/community.js';
import { FormTextField } from '../playForm/FormTextField.jsx';
import { Button } from '../ui/Button.jsx';
import { FieldError } from '../ui/FieldError.jsx';
import { Intro } from '../ui/Intro.jsx';
import { Notice } from '../ui/Notice.jsx';
import { ScrollBody } from '../ui/ScrollBody.jsx';
import { PASSWORD_INPUT_PROPS } from './passwordInputProps.js';

const FIELD_NAMES_BY_ERROR_CODE = { unknownUsername: 'username', authFailed: 'password' };

/** Takes a username and, for syncing both ways, its password. */
export function LinkForm() {
  const { t } = useTranslation();
  const linkAccount = useLinkAccount();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { username: '', password: '' },
    resolver: zodResolver(linkFormSchema),
  });
  const mode = useWatch({ control, name: 'password' }) ? 'twoWay' : 'importOnly';

  function showError(error) {
    const fieldName = FIELD_NAMES_BY_ERROR_CODE[error.code];
    if (fieldName) setError(fieldName, { message: `community.errors.${error.code}` });
    else setError('root', { message: describeError(t, error) });
  }

  const submitForm = handleSubmit((values) => linkAccount.mutateAsync(values).catch(showError));

  return (
    <ScrollBody
      footer={
        <>
          <FieldError message={formState.errors.root?.message} />
          <Button
            label={t(`community.form.submit.${mode}`)}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <Intro icon="link" title={t('community.form.title')} message={t('community.form.message')} />
      <FormTextField
        control={control}
        name="username"
        label={t('community.form.username')}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        maxLength={MAX_USERNAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('community.form.password')}
        onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
        {...PASSWORD_INPUT_PROPS}
      />
      <Notice
        icon={mode === 'twoWay' ? 'swap-horizontal' : 'download-outline'}
        tone="primary"
        title={t(`community.mode.${mode}`)}
        message={t(`community.modeMessage.${mode}`)}
      />
    </ScrollBody>
  );
}
