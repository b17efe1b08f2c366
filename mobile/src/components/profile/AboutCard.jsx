import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { BOARD_GAME_GEEK_URL } from '../../lib/games.js';
import { useServices } from '../../state/runtime.js';
import { useOpenWebPage } from '../../state/useOpenWebPage.js';
import { Icon } from '../ui/Icon.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { RowCard } from '../ui/RowCard.jsx';

export function AboutCard() {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const openWebPage = useOpenWebPage();
  return (
    <RowCard title={t('profile.about.title')}>
      <ListRow
        icon="information-circle-outline"
        title={t('profile.about.version')}
        value={Constants.expoConfig?.version}
      />
      <ListRow
        icon="server-outline"
        title={t('profile.about.server')}
        value={new URL(apiUrl).host}
      />
      <ListRow
        role="link"
        icon="dice-outline"
        title={t('games.credit')}
        subtitle={t('profile.about.creditHint')}
        trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
        onPress={() => openWebPage(BOARD_GAME_GEEK_URL)}
      />
    </RowCard>
  );
}
