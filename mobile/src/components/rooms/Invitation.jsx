import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../state/runtime.js';
import { lightColors, radii, spacing } from '../../theme/index.js';
import { Button } from '../ui/Button.jsx';
import { QrCode } from '../ui/QrCode.jsx';
import { Text } from '../ui/Text.jsx';

/** A room's code, with its link as a QR code and behind a share button. */
export function Invitation({ roomCode }) {
  const { t } = useTranslation();
  const { api, services, showError } = useRuntime();
  const url = api.resolveUrl(`/join/${roomCode}`);
  const shareInvitation = () =>
    services.sharing.shareText(t('rooms.invite.message', { code: roomCode, url })).catch(showError);

  return (
    <View style={styles.invitation}>
      <View accessible role="img" aria-label={t('rooms.invite.qrCode')} style={styles.qrCode}>
        <QrCode value={url} size={148} color={lightColors.textPrimary} />
      </View>
      <Text
        testID="room-code"
        variant="numeral"
        selectable
        maxFontSizeMultiplier={1.1}
        style={styles.code}
      >
        {roomCode}
      </Text>
      <Text variant="detail" color="textSecondary" align="center">
        {t('rooms.invite.hint')}
      </Text>
      <Button
        label={t('rooms.invite.share')}
        icon="share-outline"
        onPress={shareInvitation}
        style={styles.share}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  invitation: { alignItems: 'center' },
  // Scanners need dark modules on a light margin, in either theme.
  qrCode: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: lightColors.surface },
  code: { marginTop: spacing.sm, fontSize: 36, lineHeight: 52, letterSpacing: 6 },
  share: { alignSelf: 'stretch', marginTop: spacing.lg },
});
