import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsRoomOffline, useRoomState } from '../../state/rooms/roomStore.js';
import { sizes, spacing } from '../../theme/index.js';
import { useHinge } from '../panes/paneContexts.js';
import { Icon } from '../ui/Icon.jsx';
import { Notice } from '../ui/Notice.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { Text } from '../ui/Text.jsx';
import { Invitation } from './Invitation.jsx';
import { MemberList } from './MemberList.jsx';

const selectSummary = ({ room }) => ({
  code: room.roomCode,
  joined: room.players.filter((player) => player.deviceUserId).length,
  total: room.players.length,
});

/** The room's code and state above the panels. It opens the invitation and the member list. */
export function RoomBar({ isInitiallyOpen }) {
  const { t } = useTranslation();
  const summary = useRoomState(selectSummary);
  const isOffline = useIsRoomOffline();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const hinge = useHinge();
  const insets = useSafeAreaInsets();
  const maxWidth = hinge?.orientation === 'vertical' ? hinge.x - insets.left : undefined;
  const title = t('rooms.title', summary);
  const joinedText = t('rooms.joinedCount', summary);

  return (
    <>
      <PressableScale onPress={() => setIsOpen(true)} style={[styles.bar, { maxWidth }]}>
        <Icon name="qr-code-outline" size={18} color="primary" />
        <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Text>
        {isOffline && <Icon name="cloud-offline-outline" size={18} color="warning" />}
        <Text
          aria-live="polite"
          variant="label"
          color={isOffline ? 'warning' : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
        >
          {isOffline ? t('common.offline.title') : joinedText}
        </Text>
      </PressableScale>
      <Sheet title={title} subtitle={joinedText} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {isOffline && (
          <Notice
            icon="cloud-offline-outline"
            tone="warning"
            title={t('common.offline.title')}
            message={t('rooms.offline')}
          />
        )}
        <Invitation roomCode={summary.code} />
        <MemberList />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.screen,
  },
  title: { flex: 1 },
});
