import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getGeneratedCoverStyle } from '../../lib/games.js';
import { getInitials } from '../../lib/text.js';
import { useGameArtUri } from '../../state/gameDetails.js';
import { useIsOnline } from '../../state/queries.js';
import { radii, useTheme } from '../../theme/index.js';
import { PatternFill } from '../ui/PatternFill.jsx';
import { Text } from '../ui/Text.jsx';

const MAX_THUMBNAIL_SIZE = 96;

function GeneratedCover({ game, size }) {
  const { colors } = useTheme();
  const { color, pattern } = getGeneratedCoverStyle(game.id);
  return (
    <View style={[styles.generated, { backgroundColor: color }]}>
      <PatternFill pattern={pattern} color={colors.textOnPlayer} />
      <Text
        variant="numeral"
        color="textOnPlayer"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.54 }}
      >
        {getInitials(game.name)}
      </Text>
    </View>
  );
}

/** A game's box art, or a cover generated from its id and name when the art is unavailable. */
export function GameCover({ game, size = 52, radius = radii.thumbnail, style }) {
  const uri = useGameArtUri(game.id, size > MAX_THUMBNAIL_SIZE ? game.imageUrl : game.thumbnailUrl);
  // Art that failed to load is tried again when the connection changes.
  const attemptKey = `${uri} ${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);
  const frame = { width: size, height: size, borderRadius: radius };
  return (
    <View aria-hidden style={[styles.cover, frame, style]}>
      {uri && attemptKey !== failedAttemptKey ? (
        <Image
          source={uri}
          recyclingKey={game.id}
          cachePolicy="memory-disk"
          onError={() => setFailedAttemptKey(attemptKey)}
          style={[styles.art, { backgroundColor: game.themeColor || undefined }]}
        />
      ) : (
        <GeneratedCover game={game} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  art: { flex: 1 },
  generated: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
