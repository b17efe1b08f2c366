import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/index.js';
import { PatternFill } from '../ui/PatternFill.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';

/** A view in a player's colour and pattern. It is a button when it has `onPress`. */
export function PlayerSurface({ player, style, patternOpacity, children, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? PressableScale : View;
  return (
    <Container style={[styles.surface, { backgroundColor: player.color }, style]} {...props}>
      {player.pattern && (
        <PatternFill
          pattern={player.pattern}
          color={colors.textOnPlayer}
          opacity={patternOpacity}
        />
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
});
