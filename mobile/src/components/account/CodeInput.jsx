import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CODE_LENGTH, extractCode } from '../../lib/signIn.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { Text } from '../ui/Text.jsx';
import { TextInput } from '../ui/TextInput.jsx';

/** A box for each digit, beneath one input, so that autofill, paste and deletion work as usual. */
export function CodeInput({ label, code, isInvalid, onChangeCode }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : -1;

  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              index === activeIndex && styles.active,
            ]}
          >
            <Text variant="screenTitle" maxFontSizeMultiplier={1.5}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={(text) => onChangeCode(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignSelf: 'center', width: '100%', maxWidth: 380 },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 64,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  invalid: { borderColor: colors.danger },
  active: { borderColor: colors.primary, backgroundColor: colors.primarySubtle },
  // iOS delivers no touch, and so offers no Paste, to a view whose opacity is under 0.01.
  input: { opacity: 0.02, color: colors.surfaceInset },
}));
