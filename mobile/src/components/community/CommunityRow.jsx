import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../state/community.js';
import { ListRow } from '../ui/ListRow.jsx';
import { useLinkStatus } from './useLinkStatus.js';

function LinkedRow({ account, ...rowProps }) {
  return <ListRow value={useLinkStatus(account).label} {...rowProps} />;
}

/** The linked account's row on Profile. */
export function CommunityRow() {
  const { t } = useTranslation();
  const { data } = useCommunity();
  const rowProps = {
    icon: 'link-outline',
    title: t('community.title'),
    onPress: () => router.navigate('/link-account'),
  };
  if (data?.account) return <LinkedRow account={data.account} {...rowProps} />;
  return <ListRow value={data && t('community.notLinked')} {...rowProps} />;
}
