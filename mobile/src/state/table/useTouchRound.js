import { useEffect, useEffectEvent, useState } from 'react';
import { drawOutcome, getMinimumEntrantCount } from '../../lib/table/draw.js';
import { EMPTY_ROUND } from '../../lib/table/touchRound.js';
import { useServices } from '../runtime.js';
import { usePlayHaptic } from '../settings.js';

/** Holds a round of the picker, counts down while enough fingers rest, and draws its outcome. */
export function useTouchRound(teamCount) {
  const { random } = useServices();
  const playHaptic = usePlayHaptic();
  const [round, setRound] = useState(EMPTY_ROUND);
  const entrantCount = round.touches.length;
  const isCountingDown = !round.outcome && entrantCount >= getMinimumEntrantCount(teamCount);

  const advanceCountdown = useEffectEvent(() => {
    const remainingSeconds = round.remainingSeconds - 1;
    const outcome = remainingSeconds > 0 ? null : drawOutcome({ entrantCount, teamCount, random });
    playHaptic(outcome ? 'success' : 'impact');
    // A finger may have landed or lifted since the last render.
    setRound((current) =>
      current.changeCount === round.changeCount
        ? { ...current, remainingSeconds, outcome }
        : current,
    );
  });

  useEffect(() => {
    if (!isCountingDown) return undefined;
    const timer = setInterval(() => advanceCountdown(), 1000);
    return () => clearInterval(timer);
  }, [isCountingDown, round.changeCount]);

  useEffect(() => {
    if (entrantCount > 0) playHaptic('selection');
  }, [entrantCount, playHaptic]);

  return { round, setRound, isCountingDown };
}
