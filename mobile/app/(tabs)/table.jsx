import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenFirstPlayer } from '../../src/components/firstPlayer/useOpenFirstPlayer.js';
import { useSelectionMarker } from '../../src/components/panes/useSelectionMarker.js';
import { RoomCard } from '../../src/components/rooms/RoomCard.jsx';
import { ActionTile, ActionTiles } from '../../src/components/table/ActionTiles.jsx';
import { LocalGameCard } from '../../src/components/table/LocalGameCard.jsx';
import { PlayersSection } from '../../src/components/table/PlayersSection.jsx';
import { StartGameButton } from '../../src/components/table/StartGameButton.jsx';
import { StartingLifeSection } from '../../src/components/table/StartingLifeSection.jsx';
import { TableOptions } from '../../src/components/table/TableOptions.jsx';
import { Screen } from '../../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader.jsx';
import { ScrollBody } from '../../src/components/ui/ScrollBody.jsx';
import { useNamedSetup } from '../../src/state/table/setup.js';
import { spacing } from '../../src/theme/index.js';

export default function TableTab() {
  const { t } = useTranslation();
  const { players } = useNamedSetup();
  const openFirstPlayer = useOpenFirstPlayer();
  const pickerMarker = useSelectionMarker('firstPlayer', 'picker');
  return (
    <Screen isTab>
      <ScreenHeader isTab title={t('common.tabs.table')} />
      <ScrollBody footer={<StartGameButton />} contentStyle={styles.content}>
        <RoomCard />
        <LocalGameCard />
        <ActionTiles>
          <ActionTile
            icon="finger-print"
            label={t('table.firstPlayer.title')}
            onPress={() => openFirstPlayer(players)}
            {...pickerMarker}
          />
          <ActionTile
            icon="people-outline"
            label={t('rooms.open.title')}
            onPress={() => router.navigate('/room/new')}
          />
          <ActionTile
            icon="enter-outline"
            label={t('rooms.join.title')}
            onPress={() => router.navigate('/room/join')}
          />
        </ActionTiles>
        <PlayersSection />
        <StartingLifeSection />
        <TableOptions />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.sm },
});
