import { useTranslation } from 'react-i18next';
import { GamePickerSheet } from '../../src/components/games/GamePickerSheet.jsx';
import { EmptyState } from '../../src/components/ui/EmptyState.jsx';
import { Screen } from '../../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader.jsx';
import { useSheet } from '../../src/components/ui/useSheet.js';

export default function AskScreen() {
  const { t } = useTranslation();
  const gamePicker = useSheet();
  return (
    <Screen isTab>
      <ScreenHeader isTab title={t('common.tabs.ask')} />
      <EmptyState
        icon="chatbubble-ellipses"
        title={t('games.picker.title')}
        action={{ label: t('games.picker.title'), onPress: gamePicker.open }}
      />
      <GamePickerSheet {...gamePicker.props} onSelect={gamePicker.close} />
    </Screen>
  );
}
