import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSummary } from '../src/components/account/AccountSummary.jsx';
import { DeleteAccountRow } from '../src/components/account/DeleteAccountRow.jsx';
import { SignOutRow } from '../src/components/account/SignOutRow.jsx';
import { ProRow } from '../src/components/pro/ProRow.jsx';
import { navigateBack } from '../src/components/ui/navigateBack.js';
import { RowCard } from '../src/components/ui/RowCard.jsx';
import { Screen } from '../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../src/components/ui/ScreenHeader.jsx';
import { ScrollBody } from '../src/components/ui/ScrollBody.jsx';
import { useIsSignedIn, useUser } from '../src/state/session.js';

export default function AccountScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const isSignedIn = useIsSignedIn();

  useFocusEffect(
    useCallback(() => {
      if (!isSignedIn) navigateBack();
    }, [isSignedIn]),
  );

  return (
    <Screen>
      <ScreenHeader title={t('account.title')} />
      {isSignedIn && (
        <ScrollBody>
          <AccountSummary email={user.email} />
          <RowCard>
            <ProRow />
            <SignOutRow />
          </RowCard>
          <RowCard>
            <DeleteAccountRow />
          </RowCard>
        </ScrollBody>
      )}
    </Screen>
  );
}
