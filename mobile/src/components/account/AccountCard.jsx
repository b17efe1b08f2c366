import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useIsSignedIn, useUser } from '../../state/session.js';
import { ListRow } from '../ui/ListRow.jsx';
import { RowCard } from '../ui/RowCard.jsx';
import { AccountAvatar } from './AccountAvatar.jsx';

/** The Profile card that opens the account, or Sign In. */
export function AccountCard() {
  const { t } = useTranslation();
  const email = useUser()?.email;
  const isSignedIn = useIsSignedIn();

  return (
    <RowCard>
      <ListRow
        leading={<AccountAvatar name={email} size={44} />}
        title={isSignedIn ? t('account.title') : t('account.signIn.title')}
        subtitle={isSignedIn ? (email ?? t('account.appleAccount')) : t('account.signIn.hint')}
        onPress={() => router.navigate(isSignedIn ? '/account' : '/sign-in')}
      />
    </RowCard>
  );
}
