import { useTranslation } from 'react-i18next';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { useOpenDetail } from '../panes/detailNavigation.js';
import { useSelectionMarker } from '../panes/useSelectionMarker.js';
import { Icon } from '../ui/Icon.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { Text } from '../ui/Text.jsx';
import { useSheet } from '../ui/useSheet.js';
import { formatCitation } from './formatCitation.js';
import { SourceSheet } from './SourceSheet.jsx';

/** A citation that opens its page. A long title wraps, so that the page number stays visible. */
export function SourceChip({ source }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet();
  const openSource = useOpenDetail('source', sheet.open);
  const marker = useSelectionMarker('source', source.id);
  return (
    <>
      <PressableScale
        hitSlop={spacing.xs}
        accessibilityState={marker.accessibilityState}
        onPress={() => openSource(source)}
        style={[marker.style, styles.chip]}
      >
        <Icon name="document-text-outline" size={16} color="primary" />
        <Text variant="label" color="primary" style={styles.label}>
          {formatCitation(t, source)}
        </Text>
      </PressableScale>
      <SourceSheet {...sheet.props} source={source} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    minHeight: 40,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.primarySubtle,
  },
  label: { flexShrink: 1 },
}));
