import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { getCaption } from '../../lib/voice.js';
import { useVoice } from '../../state/voice/voiceMode.js';
import { fonts, typography } from '../../theme/index.js';
import { Text } from '../ui/Text.jsx';

const RESERVED_LINE_COUNT = 3;

// At this scale the caption is as large as body text at 200%.
const TEXT_PROPS = { variant: 'sectionTitle', maxFontSizeMultiplier: 1.6 };

/** The transcript, or the sentence being spoken with the words so far emphasised. */
export function Caption({ placeholder }) {
  const { spokenText, remainingText } = useVoice(
    useShallow(({ text, spokenLength }) => getCaption(text || placeholder, spokenLength)),
  );
  return (
    <Text
      {...TEXT_PROPS}
      color="textSecondary"
      testID="caption"
      style={[styles.font, styles.lines]}
    >
      <Text {...TEXT_PROPS} testID="spokenText" style={styles.font}>
        {spokenText}
      </Text>
      {remainingText}
    </Text>
  );
}

const styles = StyleSheet.create({
  font: { fontFamily: fonts.medium },
  lines: { minHeight: RESERVED_LINE_COUNT * typography.sectionTitle.lineHeight },
});
