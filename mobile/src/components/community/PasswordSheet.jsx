import { useTranslation } from 'react-i18next';
import { passwordSchema } from '../../lib/community.js';
import { useLinkAccount } from '../../state/community.js';
import { Sheet } from '../ui/Sheet.jsx';
import { SingleFieldForm } from '../ui/SingleFieldForm.jsx';
import { PASSWORD_INPUT_PROPS } from './passwordInputProps.js';

/** Logs the linked `username` in to BoardGameGeek, for the first time or again. */
export function PasswordSheet({ username, ...sheetProps }) {
  const { t } = useTranslation();
  const linkAccount = useLinkAccount();

  async function submitPassword(password) {
    await linkAccount.mutateAsync({ username, password });
    sheetProps.onClose();
  }

  return (
    <Sheet title={t('community.password.title')} subtitle={username} {...sheetProps}>
      <SingleFieldForm
        autoFocus
        schema={passwordSchema}
        label={t('community.password.label')}
        hint={t('community.password.hint')}
        button={{ label: t('community.password.submit') }}
        onSubmit={submitPassword}
        {...PASSWORD_INPUT_PROPS}
      />
    </Sheet>
  );
}
