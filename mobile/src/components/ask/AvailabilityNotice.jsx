import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRulebookUpload } from '../../state/rulebooks/mutations.js';
import { spacing } from '../../theme/index.js';
import { AddRulebookSheet } from '../rulebooks/AddRulebookSheet.jsx';
import { EmptyState } from '../ui/EmptyState.jsx';
import { Notice } from '../ui/Notice.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { useIsNarrow } from '../ui/useIsNarrow.js';
import { useSheet } from '../ui/useSheet.js';

function MissingRulebook({ game }) {
  const { t } = useTranslation();
  const addSheet = useSheet();
  const isNarrow = useIsNarrow();
  const upload = useRulebookUpload(game.id);
  if (upload && !upload.error) return null;
  return (
    <EmptyState
      icon={!isNarrow && !upload && 'book-outline'}
      title={t('ask.noRulebook.title')}
      message={t('ask.noRulebook.message', { name: game.name })}
      action={{ label: t('rulebooks.add.title'), icon: 'add', onPress: addSheet.open }}
    >
      <AddRulebookSheet {...addSheet.props} gameId={game.id} />
    </EmptyState>
  );
}

/** Says why a game cannot answer yet. See getRulebookAvailability. */
export function AvailabilityNotice({ game, availability }) {
  const { t } = useTranslation();
  switch (availability) {
    case 'missing':
      return <MissingRulebook game={game} />;
    case 'searching':
      return (
        <Notice
          icon="search"
          tone="primary"
          title={t('ask.rulebookSearch.title')}
          message={t('ask.rulebookSearch.message')}
        >
          <Skeleton height={6} style={styles.pulse} />
        </Notice>
      );
    case 'switchedOff':
      return (
        <Notice
          icon="eye-off-outline"
          title={t('ask.switchedOff.title')}
          message={t('ask.switchedOff.message')}
        />
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  pulse: { marginTop: spacing.sm },
});
