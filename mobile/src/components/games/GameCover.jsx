import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLAYER_COLORS, PLAYER_PATTERNS } from '../../lib/playerStyles.js';
import { getInitials, hashText } from '../../lib/text.js';
import { useRuntime } from '../../state/runtime.js';
import { radii, useTheme } from '../../theme/index.js';
import { PatternFill } from '../ui/PatternFill.jsx';
import { Text } from '../ui/Text.jsx';

const MAX_THUMBNAIL_SIZE = 96;

function GeneratedCover({ game, size }) {
  const { colors } = useTheme();
  const hash = hashText(game.id);
  const backgroundColor = PLAYER_COLORS[hash % PLAYER_COLORS.length];
  const patternIndex = Math.floor(hash / PLAYER_COLORS.length) % PLAYER_PATTERNS.length;
  return (
    <View style={[styles.generated, { backgroundColor }]}>
      <PatternFill pattern={PLAYER_PATTERNS[patternIndex]} color={colors.textOnPlayer} />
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
  const { api } = useRuntime();
  const [failedPath, setFailedPath] = useState(null);
  const artPath = size > MAX_THUMBNAIL_SIZE ? game.imageUrl : game.thumbnailUrl;
  const frame = { width: size, height: size, borderRadius: radius };
  return (
    <View aria-hidden style={[styles.cover, frame, style]}>
      {artPath && artPath !== failedPath ? (
        <Image
          source={api.resolveUrl(artPath)}
          recyclingKey={game.id}
          cachePolicy="memory-disk"
          onError={() => setFailedPath(artPath)}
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
