import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useIsPro } from '../../state/session.js';
import { usePlayHaptic } from '../../state/settings.js';
import { useVoiceMode } from '../../state/voice/voiceMode.js';
import { useAskActions } from '../ask/useAskActions.js';

/**
 * Returns the microphone's action, which opens the Paywall for a free user.
 * The exchange is cancelled when the screen loses focus.
 */
export function useAskByVoice(gameId) {
  const isPro = useIsPro();
  const playHaptic = usePlayHaptic();
  const { askQuestion } = useAskActions();
  const { startExchange, cancelExchange } = useVoiceMode();
  useFocusEffect(useCallback(() => cancelExchange, [cancelExchange]));

  return function askByVoice() {
    Keyboard.dismiss();
    if (isPro) {
      playHaptic('impact');
      startExchange((text) => askQuestion({ gameId, text, viaVoice: true }));
    } else {
      router.navigate('/paywall?benefit=voice');
    }
  };
}
