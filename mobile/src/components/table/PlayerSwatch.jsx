import { StyleSheet } from 'react-native';
import { radii } from '../../theme/index.js';
import { PlayerSurface } from './PlayerSurface.jsx';

/** A player's colour and pattern, at the start of a row. */
export function PlayerSwatch({ player }) {
  return <PlayerSurface aria-hidden player={player} patternOpacity={0.2} style={styles.swatch} />;
}

const styles = StyleSheet.create({
  swatch: { width: 36, height: 36, borderRadius: radii.thumbnail },
});
