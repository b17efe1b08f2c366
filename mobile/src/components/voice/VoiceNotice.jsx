import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../state/runtime.js';
import { useVoiceMode } from '../../state/voice/voiceMode.js';
import { spacing } from '../../theme/index.js';
import { Button } from '../ui/Button.jsx';
import { Notice } from '../ui/Notice.jsx';
import { useAnnouncement } from '../ui/useAnnouncement.js';

const PROBLEM_APPEARANCES = {
  nothingHeard: { icon: 'ear-outline' },
  unavailable: { icon: 'alert-circle-outline', tone: 'warning' },
  denied: { icon: 'mic-off-outline', tone: 'warning' },
  speechFailed: { icon: 'volume-mute-outline', tone: 'warning' },
};

/** Explains the `problem` that ended a spoken exchange. */
export function VoiceNotice({ problem, onRetry }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { cancelExchange } = useVoiceMode();
  const title = t(`voice.problems.${problem}.title`);

  useAnnouncement(title);

  function openSettings() {
    cancelExchange();
    links.openSystemSettings();
  }

  const retryAction = { icon: 'mic', label: t('voice.retry'), onPress: onRetry };
  const action = {
    nothingHeard: retryAction,
    unavailable: retryAction,
    denied: { label: t('common.openSettings'), onPress: openSettings },
  }[problem];

  return (
    <ScrollView style={styles.notice}>
      <Notice
        {...PROBLEM_APPEARANCES[problem]}
        title={title}
        message={t(`voice.problems.${problem}.message`)}
        isDocked
      >
        <View style={styles.actions}>
          {action && <Button variant="secondary" isCompact {...action} />}
          <Button
            variant={action ? 'plain' : 'secondary'}
            isCompact
            label={t('common.close')}
            onPress={cancelExchange}
          />
        </View>
      </Notice>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
});
