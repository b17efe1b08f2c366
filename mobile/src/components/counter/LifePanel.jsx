import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatLife,
  isPlayerOut,
  LONG_PRESS_STEP,
  MAX_LIFE,
  MIN_LIFE,
} from '../../lib/table/lifeSession.js';
import { useServices } from '../../state/runtime.js';
import { usePlayHaptic } from '../../state/settings.js';
import { useLifeSession } from '../../state/table/counter.js';
import { radii } from '../../theme/index.js';
import { PlayerSurface } from '../table/PlayerSurface.jsx';
import { LifeReadout } from './LifeReadout.jsx';
import { computePanelMetrics } from './panelMetrics.js';
import { StepZone } from './StepZone.jsx';

const DELTA_BY_ACTION = {
  increment: 1,
  decrement: -1,
  incrementMore: LONG_PRESS_STEP,
  decrementMore: -LONG_PRESS_STEP,
};

const getPlayer = (counter, seat) => counter.store.getState().session.players[seat];

function describeLife(t, player) {
  const life = formatLife(player.life);
  return t(isPlayerOut(player) ? 'table.counter.lifeOut' : 'table.counter.life', { life });
}

/** Returns the styles of the rotated content, and of its minus and plus halves. */
function buildContentStyles(frame, { width, height, isStacked, stepPadding }) {
  return {
    content: {
      position: 'absolute',
      left: (frame.width - width) / 2,
      top: (frame.height - height) / 2,
      width,
      height,
      flexDirection: isStacked ? 'column-reverse' : 'row',
      transform: [{ rotate: `${frame.rotation}deg` }],
    },
    minus: { flexDirection: isStacked ? 'column-reverse' : 'row', padding: stepPadding },
    plus: { flexDirection: isStacked ? 'column' : 'row-reverse', padding: stepPadding },
  };
}

/** One seat of a counter. It subscribes to its own player, so a change renders no other panel. */
export function LifePanel({ counter, seat, frame, isEditable }) {
  const { t } = useTranslation();
  const { accessibility } = useServices();
  const playHaptic = usePlayHaptic();
  const player = useLifeSession(counter, (session) => session.players[seat]);
  const metrics = computePanelMetrics(frame, isEditable);
  const contentStyles = buildContentStyles(frame, metrics);
  const { x: left, y: top, width, height } = frame;

  const changeLife = useCallback(
    (delta) => {
      const wasOut = isPlayerOut(getPlayer(counter, seat));
      counter.changeLife(seat, delta);
      playHaptic(!wasOut && isPlayerOut(getPlayer(counter, seat)) ? 'warning' : 'impact');
    },
    [counter, seat, playHaptic],
  );

  const adjustableProps = {
    accessibilityActions: [
      { name: 'increment' },
      { name: 'decrement' },
      { name: 'incrementMore', label: t('table.counter.gain', { step: LONG_PRESS_STEP }) },
      { name: 'decrementMore', label: t('table.counter.lose', { step: LONG_PRESS_STEP }) },
    ],
    onAccessibilityAction({ nativeEvent }) {
      changeLife(DELTA_BY_ACTION[nativeEvent.actionName]);
      accessibility.announceText(describeLife(t, getPlayer(counter, seat)));
    },
  };
  const zoneProps = { iconSize: metrics.stepIconSize, onStep: changeLife };

  return (
    <PlayerSurface
      accessible
      accessibilityRole="adjustable"
      aria-label={player.name}
      aria-disabled={!isEditable}
      aria-valuemin={MIN_LIFE}
      aria-valuemax={MAX_LIFE}
      aria-valuenow={player.life}
      aria-valuetext={describeLife(t, player)}
      player={player}
      style={[styles.panel, { left, top, width, height }]}
      {...(isEditable && adjustableProps)}
    >
      <View style={contentStyles.content}>
        {isEditable && (
          <>
            <StepZone
              sign={-1}
              testID={`minus-${seat}`}
              style={contentStyles.minus}
              {...zoneProps}
            />
            <StepZone sign={1} testID={`plus-${seat}`} style={contentStyles.plus} {...zoneProps} />
          </>
        )}
        <LifeReadout player={player} metrics={metrics} nameIcon={!isEditable && 'lock-closed'} />
      </View>
    </PlayerSurface>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', borderRadius: radii.sheet },
});
