import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useResolveConflict } from '../../state/sync/status.js';
import { spacing } from '../../theme/index.js';
import { Button } from '../ui/Button.jsx';
import { Card } from '../ui/Card.jsx';
import { ConfirmSheet } from '../ui/ConfirmSheet.jsx';
import { useIsNarrow } from '../ui/useIsNarrow.js';
import { useSheet } from '../ui/useSheet.js';
import { RecordHeading } from './RecordHeading.jsx';
import { VersionComparison } from './VersionComparison.jsx';

function ChoiceButton({ conflict, choice, isStacked }) {
  const { t } = useTranslation();
  const confirmation = useSheet();
  const resolution = useResolveConflict(conflict);
  const isLocal = choice === 'local';
  const source = isLocal ? 'local' : conflict.source;
  const isDeletion = (isLocal ? conflict.localData : conflict.otherData) === null;
  const fullLabel = `${t('sync.conflict.choose')}: ${t(`sync.source.${source}`)}`;
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        label={isStacked ? fullLabel : t('sync.conflict.choose')}
        aria-label={fullLabel}
        onPress={confirmation.open}
        style={!isStacked && styles.choice}
      />
      <ConfirmSheet
        {...confirmation.props}
        title={t(`sync.conflict.confirmTitle.${source}`)}
        message={isDeletion ? t('sync.conflict.deleteMessage') : t('sync.conflict.keepMessage')}
        confirmLabel={isDeletion ? t('common.delete') : t('sync.conflict.keep')}
        isDestructive={isDeletion}
        isLoading={resolution.isPending}
        onConfirm={() => resolution.mutate(choice, { onSuccess: confirmation.close })}
      />
    </>
  );
}

/** A record that was changed in two places, with a button under each version to keep it. */
export function ConflictCard({ conflict }) {
  const isStacked = useIsNarrow();
  return (
    <Card style={styles.card}>
      <RecordHeading record={conflict} />
      <VersionComparison conflict={conflict} isStacked={isStacked} />
      <View style={[styles.choices, !isStacked && styles.row]}>
        <ChoiceButton conflict={conflict} isStacked={isStacked} choice="local" />
        <ChoiceButton conflict={conflict} isStacked={isStacked} choice="other" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  choices: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  choice: { flex: 1 },
});
