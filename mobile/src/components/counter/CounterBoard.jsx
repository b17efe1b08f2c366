import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { translateHinge } from '../../lib/paneLayout.js';
import {
  computeOwnSeatLayout,
  computeSeatLayout,
  MENU_BUTTON_SIZE,
  PANEL_GAP,
} from '../../lib/table/seatLayout.js';
import { useLifeSession } from '../../state/table/counter.js';
import { useSetupField } from '../../state/table/setup.js';
import { createThemedStyles, radii } from '../../theme/index.js';
import { useHinge } from '../panes/paneContexts.js';
import { IconButton } from '../ui/IconButton.jsx';
import { LifePanel } from './LifePanel.jsx';

function BoardContent({ counter, editableSeats, size, onOpenMenu }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isUpright] = useSetupField('isUpright');
  const playId = useLifeSession(counter, (session) => session.playId);
  const playerCount = useLifeSession(counter, (session) => session.players.length);

  // The board's parent fills the window, so its layout is in the hinge's coordinates.
  const hinge = translateHinge(useHinge(), size);
  const area = { playerCount, width: size.width, height: size.height, hinge };
  const { panels, menuButton } =
    editableSeats?.length === 1
      ? computeOwnSeatLayout({ ...area, ownSeat: editableSeats[0] })
      : computeSeatLayout({ ...area, isUpright });

  return (
    <>
      {panels.map((frame, seat) => (
        <LifePanel
          // A restart mounts new panels, so that it does not show as a running change.
          key={`${playId}-${seat}`}
          counter={counter}
          seat={seat}
          frame={frame}
          isEditable={editableSeats?.includes(seat) ?? true}
        />
      ))}
      <View style={[styles.menuRing, { left: menuButton.x, top: menuButton.y }]}>
        <IconButton
          icon="menu"
          label={t('table.menu.title')}
          size={MENU_BUTTON_SIZE - 2 * PANEL_GAP}
          onPress={onOpenMenu}
        />
      </View>
    </>
  );
}

/**
 * Fills its parent with the panels of a Counter and the menu button.
 * @param {{ editableSeats?: number[] }} props Without it, every seat is editable.
 */
export function CounterBoard(props) {
  const styles = useStyles();
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that another one covers can report an empty layout.
    if (layout.height > 0) setSize(layout);
  }

  return (
    <View testID="counter-board" onLayout={handleLayout} style={styles.board}>
      {size && <BoardContent size={size} {...props} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  board: { flex: 1, margin: PANEL_GAP },
  menuRing: {
    position: 'absolute',
    padding: PANEL_GAP,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceInset,
  },
}));
