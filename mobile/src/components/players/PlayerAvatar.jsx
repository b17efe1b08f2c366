import { StyleSheet, View } from 'react-native';
import { resolvePlayerColor } from '../../lib/plays/playRecord.js';
import { getInitials } from '../../lib/text.js';
import { radii } from '../../theme/index.js';
import { Text } from '../ui/Text.jsx';

/** @param {{ player: object }} props A stored player, or a player of a play. */
export function PlayerAvatar({ player, size = 36 }) {
  const frame = { width: size, height: size, backgroundColor: resolvePlayerColor(player) };
  return (
    <View aria-hidden style={[styles.avatar, frame]}>
      <Text
        variant="numeral"
        color="textOnPlayer"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.64 }}
      >
        {getInitials(player.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
