import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Ranking } from '../../src/components/discover/Ranking.jsx';
import { RecentSearches } from '../../src/components/discover/RecentSearches.jsx';
import { SearchResults } from '../../src/components/discover/SearchResults.jsx';
import { useOpenGame } from '../../src/components/games/useOpenGame.js';
import { AdBanner } from '../../src/components/pro/AdBanner.jsx';
import { Screen } from '../../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader.jsx';
import { SearchField } from '../../src/components/ui/SearchField.jsx';
import { useRecentSearches } from '../../src/state/discover.js';
import { spacing } from '../../src/theme/index.js';

export default function DiscoverScreen() {
  const { t } = useTranslation();
  const openGame = useOpenGame();
  const { saveSearch } = useRecentSearches();
  const [text, setText] = useState('');
  const name = text.trim();

  function openSearchResult(game) {
    Keyboard.dismiss();
    saveSearch(name);
    openGame(game);
  }

  return (
    <Screen isTab>
      <ScreenHeader isTab title={t('common.tabs.discover')} />
      <SearchField
        label={t('games.search')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => saveSearch(name)}
        style={styles.search}
      />
      {name === '' ? (
        <>
          <RecentSearches onSelect={setText} />
          <Ranking onSelect={openGame} />
        </>
      ) : (
        <SearchResults name={name} onSelect={openSearchResult} />
      )}
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
