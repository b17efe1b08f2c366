import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAlternativePassages } from '../../state/ask/history.js';
import { spacing } from '../../theme/index.js';
import { Card } from '../ui/Card.jsx';
import { EmptyState } from '../ui/EmptyState.jsx';
import { QueryView } from '../ui/QueryView.jsx';
import { ScrollBody } from '../ui/ScrollBody.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { Text } from '../ui/Text.jsx';
import { SourceChip } from './SourceChip.jsx';

function PassageList({ passages }) {
  const { t } = useTranslation();
  if (passages.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('ask.alternatives.emptyTitle')}
        message={t('ask.alternatives.emptyMessage')}
      />
    );
  }
  return (
    <ScrollBody>
      {passages.map((passage) => (
        <Card key={passage.id} style={styles.passage}>
          {passage.section !== '' && (
            <Text variant="caption" color="textSecondary">
              {passage.section}
            </Text>
          )}
          <Text selectable>{passage.excerpt}</Text>
          <SourceChip source={passage} />
        </Card>
      ))}
    </ScrollBody>
  );
}

/** The next best passages for a question. */
export function AlternativesSheet({ questionId, ...sheetProps }) {
  const { t } = useTranslation();
  const query = useAlternativePassages(questionId, { enabled: sheetProps.isOpen });
  return (
    <Sheet
      title={t('ask.alternatives.title')}
      subtitle={t('ask.alternatives.subtitle')}
      isFullHeight
      {...sheetProps}
    >
      <QueryView query={query}>{({ items }) => <PassageList passages={items} />}</QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  passage: { gap: spacing.sm },
});
