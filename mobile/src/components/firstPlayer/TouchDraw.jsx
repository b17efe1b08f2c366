import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMinimumEntrantCount } from '../../lib/table/draw.js';
import { addTouches, cancelTouches, liftTouches, moveTouches } from '../../lib/table/touchRound.js';
import { useTouchRound } from '../../state/table/useTouchRound.js';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme/index.js';
import { usePane } from '../panes/paneContexts.js';
import { Notice } from '../ui/Notice.jsx';
import { PatternFill } from '../ui/PatternFill.jsx';
import { Text } from '../ui/Text.jsx';
import { ColorReveal } from './ColorReveal.jsx';
import { getTeamStyle } from './teamStyle.js';
import { TouchMarker } from './TouchMarker.jsx';
import { TouchPrompt } from './TouchPrompt.jsx';

function describeRound(t, { touches, outcome, remainingSeconds }, teamCount) {
  if (outcome) return t(teamCount ? 'table.firstPlayer.teamsReady' : 'table.firstPlayer.chosen');
  const missingCount = getMinimumEntrantCount(teamCount) - touches.length;
  return missingCount > 0
    ? t('table.firstPlayer.moreFingers', { count: missingCount })
    : t('table.firstPlayer.countdown', { seconds: remainingSeconds });
}

function TouchMarkers({ round, isCountingDown, area }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const chosenTouch = round.touches[round.outcome?.chosenIndex];
  if (chosenTouch) {
    return (
      <>
        <ColorReveal {...chosenTouch} radius={Math.hypot(area.width, area.height)} />
        <PatternFill pattern={chosenTouch.pattern} color={colors.textOnPlayer} />
        <TouchMarker touch={chosenTouch} countdownKey={null} isChosen />
      </>
    );
  }
  const teamIndexes = round.outcome?.teamIndexes;
  return round.touches.map((touch, index) => (
    <TouchMarker
      key={touch.id}
      touch={teamIndexes ? { ...touch, ...getTeamStyle(teamIndexes[index]) } : touch}
      caption={teamIndexes && t('table.firstPlayer.team', { number: teamIndexes[index] + 1 })}
      countdownKey={isCountingDown ? round.changeCount : null}
    />
  ));
}

/** The draw by fingers. As a direct child of Screen, its layout is in its pane's coordinates. */
export function TouchDraw({ teamCount, onUseNames }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pane = usePane();
  const [area, setArea] = useState({ x: 0, y: 0, width: 0, height: 0 });
  const { round, setRound, isCountingDown } = useTouchRound(teamCount);

  const createTouchHandler = (updateRound) => (event) => {
    const points = Array.from(event.nativeEvent.changedTouches, (touch) => ({
      id: touch.identifier,
      x: touch.pageX - pane.x - area.x,
      y: touch.pageY - pane.y - area.y,
    }));
    setRound((current) => updateRound(current, points));
  };

  return (
    <>
      <View
        testID="touch-area"
        onLayout={(event) => setArea(event.nativeEvent.layout)}
        onTouchStart={createTouchHandler(addTouches)}
        onTouchMove={createTouchHandler(moveTouches)}
        onTouchEnd={createTouchHandler(liftTouches)}
        onTouchCancel={() => setRound(cancelTouches)}
        style={styles.area}
      >
        {/* A touch ends without an event if the view that it began on is unmounted. */}
        <View style={[StyleSheet.absoluteFill, styles.content]}>
          <TouchMarkers round={round} isCountingDown={isCountingDown} area={area} />
          {round.touches.length === 0 ? (
            <TouchPrompt
              title={t('table.firstPlayer.prompt')}
              message={t(teamCount ? 'table.firstPlayer.teamsHint' : 'table.firstPlayer.hint')}
            />
          ) : (
            <View style={styles.status}>
              <Text
                aria-live="polite"
                variant="sectionTitle"
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {describeRound(t, round, teamCount)}
              </Text>
            </View>
          )}
        </View>
      </View>
      {round.hasExceededTouchLimit && (
        <Notice
          icon="hand-left-outline"
          tone="warning"
          title={t('table.firstPlayer.limitTitle')}
          message={t('table.firstPlayer.limitMessage')}
          action={{ label: t('table.firstPlayer.useNames'), onPress: onUseNames }}
          style={styles.notice}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: {
    flex: 1,
    margin: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceInset,
    overflow: 'hidden',
  },
  content: { pointerEvents: 'none' },
  status: {
    alignSelf: 'center',
    margin: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  notice: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
}));
