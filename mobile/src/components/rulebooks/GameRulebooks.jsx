import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listPreferredRulebooks } from '../../lib/rulebooks.js';
import { useIsOnline } from '../../state/queries.js';
import { useSavedRulebooks } from '../../state/rulebooks/preferences.js';
import { useRulebookList } from '../../state/rulebooks/rulebookList.js';
import { spacing } from '../../theme/index.js';
import { Card } from '../ui/Card.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { QueryNotice } from '../ui/QueryNotice.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { Text } from '../ui/Text.jsx';
import { useSheet } from '../ui/useSheet.js';
import { AddRulebookSheet } from './AddRulebookSheet.jsx';
import { RulebookActivity } from './RulebookActivity.jsx';
import { RulebookRow } from './RulebookRow.jsx';

/** Moves the rulebooks in the language of `languageTag` to the front. */
const sortRulebooksByLanguage = (rulebooks, languageTag) => [
  ...new Set([...listPreferredRulebooks(rulebooks, languageTag), ...rulebooks]),
];

/** Lists a game's rulebooks, or those saved to the phone when the server is out of reach. */
export function GameRulebooks({ gameId }) {
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();
  const addSheet = useSheet();
  const query = useRulebookList(gameId);
  const savedRulebooks = useSavedRulebooks(gameId);
  const listedRulebooks = query.data?.items ?? [];
  const readyRulebooks = [
    ...listedRulebooks.filter(({ status }) => status === 'ready'),
    ...savedRulebooks.filter((saved) => !listedRulebooks.some(({ id }) => id === saved.id)),
  ];

  return (
    <View style={styles.section}>
      {isOnline ? (
        <QueryNotice query={query} />
      ) : (
        <Text variant="detail" color="textSecondary">
          {t('rulebooks.offline')}
        </Text>
      )}
      <RulebookActivity gameId={gameId} rulebooks={listedRulebooks} />
      <Card style={styles.card}>
        {query.isLoading && <Skeleton width="60%" style={styles.skeleton} />}
        {sortRulebooksByLanguage(readyRulebooks, i18n.language).map((rulebook) => (
          <RulebookRow key={rulebook.id} rulebook={rulebook} />
        ))}
        <ListRow
          icon="add-circle-outline"
          title={t('rulebooks.add.title')}
          onPress={addSheet.open}
        />
      </Card>
      <AddRulebookSheet {...addSheet.props} gameId={gameId} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  card: { paddingVertical: spacing.sm },
  skeleton: { marginVertical: spacing.lg },
});
