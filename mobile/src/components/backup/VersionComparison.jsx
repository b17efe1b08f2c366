import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { compareVersions } from '../../lib/sync/differences.js';
import { joinDetails } from '../../lib/text.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { useFieldText } from './useFieldText.js';

const SOURCE_ICONS = {
  local: 'phone-portrait-outline',
  device: 'cloud-outline',
  community: 'link-outline',
};

/** The card's heading conveys these fields while the versions agree on them. */
const HEADING_FIELDS = ['presence', 'game', 'playedAt', 'name', 'text'];

function FieldRow({ field, isDifferent, texts, sources, isStacked }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const title = joinDetails([t(`sync.field.${field}`), isDifferent && t('sync.conflict.differs')]);
  const values = texts.map((text) => text || t('sync.conflict.empty'));
  const labelledValues = isDifferent
    ? sources.map((source, index) => `${t(`sync.source.${source}`)}: ${values[index]}`)
    : [values[0]];
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails([title, ...labelledValues])}
      style={[styles.field, isDifferent && styles.differentField]}
    >
      <Text variant="caption" color={isDifferent ? 'warning' : 'textSecondary'}>
        {title}
      </Text>
      {isStacked ? (
        labelledValues.map((value) => (
          <Text key={value} variant="detail">
            {value}
          </Text>
        ))
      ) : (
        <View style={styles.columns}>
          {sources.map((source, index) => (
            <Text
              key={source}
              variant={isDifferent && texts[index] ? 'label' : 'detail'}
              color={texts[index] ? 'textPrimary' : 'textSecondary'}
              style={styles.column}
            >
              {values[index]}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

/** The two versions of a conflict side by side or stacked, with the fields that differ marked. */
export function VersionComparison({ conflict, isStacked }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const describeField = useFieldText();
  const sources = ['local', conflict.source];
  const versions = [conflict.localData, conflict.otherData];
  const rows = compareVersions(conflict.type, versions)
    .filter(({ field, isDifferent }) => isDifferent || !HEADING_FIELDS.includes(field))
    .map((row) => ({ ...row, texts: versions.map((data) => describeField(row.field, data)) }))
    .filter(({ texts }) => texts.some(Boolean));
  return (
    <View style={styles.table}>
      {!isStacked && (
        <View style={[styles.columns, styles.header]}>
          {sources.map((source) => (
            <View key={source} style={[styles.column, styles.source]}>
              <Icon name={SOURCE_ICONS[source]} size={16} color="primary" />
              <Text variant="label" color="primary" style={styles.column}>
                {t(`sync.source.${source}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
      {rows.map((row) => (
        <FieldRow key={row.field} sources={sources} isStacked={isStacked} {...row} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { gap: spacing.xs },
  header: { padding: spacing.sm, borderBottomWidth: 1, borderColor: colors.border },
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  source: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  field: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  differentField: {
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceInset,
  },
}));
