import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HistoryEmptyState } from '../src/components/ask/HistoryEmptyState.jsx';
import { HistoryRow } from '../src/components/ask/HistoryRow.jsx';
import { AdBanner } from '../src/components/pro/AdBanner.jsx';
import { List } from '../src/components/ui/List.jsx';
import { QueryView } from '../src/components/ui/QueryView.jsx';
import { Screen } from '../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../src/components/ui/ScreenHeader.jsx';
import { SearchField } from '../src/components/ui/SearchField.jsx';
import { useLoadNextPage } from '../src/components/ui/useLoadNextPage.js';
import { useDeleteQuestion, useQuestionHistory } from '../src/state/ask/history.js';
import { spacing } from '../src/theme/index.js';

export default function HistoryScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useQuestionHistory(searchText);
  const loadNextPage = useLoadNextPage(query);
  const { mutate: deleteQuestion } = useDeleteQuestion();
  const isSearching = searchText !== '' || query.isPlaceholderData;

  return (
    <Screen>
      <ScreenHeader title={t('ask.history.title')} />
      {(isSearching || query.data?.length > 0) && (
        <SearchField
          label={t('ask.history.search')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
      <QueryView query={query}>
        {(questions) =>
          questions.length === 0 ? (
            <HistoryEmptyState isSearching={isSearching} onClearSearch={() => setSearchText('')} />
          ) : (
            <List
              data={questions}
              renderItem={({ item }) => <HistoryRow question={item} onDelete={deleteQuestion} />}
              onEndReached={loadNextPage}
            />
          )
        }
      </QueryView>
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
