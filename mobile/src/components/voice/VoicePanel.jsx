import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useServices } from '../../state/runtime.js';
import { useVoice, useVoiceMode } from '../../state/voice/voiceMode.js';
import { createThemedStyles, radii, shadows, spacing, useTheme } from '../../theme/index.js';
import { Button } from '../ui/Button.jsx';
import { ButtonRow } from '../ui/ButtonRow.jsx';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { Caption } from './Caption.jsx';
import { LevelMeter } from './LevelMeter.jsx';

/** Replaces the composer during a spoken exchange. The screen stays on for the captions. */
export function VoicePanel({ phase, onAskAgain }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { keepAwake, speechRecognition } = useServices();
  const { cancelExchange } = useVoiceMode();
  const hasText = useVoice(({ text }) => text !== '');
  const isListening = phase === 'listening';

  return (
    <Card onAccessibilityEscape={cancelExchange} style={styles.panel}>
      <keepAwake.WakeLock />
      <View style={styles.status}>
        {isListening && <LevelMeter />}
        {phase === 'answering' && <ActivityIndicator aria-hidden color={colors.primary} />}
        {phase === 'speaking' && <Icon name="volume-high" color="primary" />}
        <Text variant="label" color="primary" style={styles.statusText}>
          {t(`voice.phases.${phase}`)}
        </Text>
      </View>
      <ScrollView>
        <Caption placeholder={t('voice.prompt')} />
      </ScrollView>
      <ButtonRow>
        <Button
          variant="outline"
          isCompact
          icon={isListening ? 'close' : 'stop'}
          label={isListening ? t('common.cancel') : t('voice.stop')}
          onPress={cancelExchange}
        />
        <Button
          isCompact
          icon={isListening ? 'arrow-up' : 'mic'}
          label={isListening ? t('ask.send') : t('voice.askAnother')}
          disabled={!hasText}
          onPress={isListening ? speechRecognition.finishRecognition : onAskAgain}
        />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    maxHeight: '75%',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    marginVertical: spacing.sm,
    borderRadius: radii.sheet,
    borderColor: colors.primary,
    boxShadow: shadows.floating,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusText: { flex: 1 },
}));
