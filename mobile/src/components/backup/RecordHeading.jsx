import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { joinDetails } from '../../lib/text.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { GameCover } from '../games/GameCover.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';

const COVER_SIZE = 52;

/** Names a record of any type. Of a deleted play or player, only the type is known. */
export function RecordHeading({ record, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { type, game } = record;
  const data = record.localData ?? record.otherData;
  const name = data?.text ?? data?.name ?? game?.name;
  const kind = joinDetails([t(`sync.type.${type}`), data?.playedAt && formatDate(data.playedAt)]);
  return (
    <View style={styles.heading}>
      {game ? (
        <GameCover game={game} size={COVER_SIZE} />
      ) : (
        <View style={styles.iconFrame}>
          <Icon name={type === 'player' ? 'person' : 'dice'} size={22} color="primary" />
        </View>
      )}
      <View style={styles.content}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name ?? kind}
        </Text>
        {Boolean(name) && (
          <Text variant="caption" color="textSecondary">
            {kind}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconFrame: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.primarySubtle,
  },
  content: { flex: 1 },
}));
