export const TEAM_COUNTS = [2, 3, 4];
export const MAX_DRAW_NAME_COUNT = 24;

/** `teamCount` is null in a draw for the first player, here and below. */
export const getMinimumEntrantCount = (teamCount) => teamCount ?? 2;

const drawIndex = (count, random) => Math.floor(random() * count);

/** Returns a team index for each entrant. Team sizes differ by one at most. */
function drawTeamIndexes(entrantCount, teamCount, random) {
  const slots = Array.from({ length: entrantCount }, (_, index) => index % teamCount);
  return Array.from(
    { length: entrantCount },
    () => slots.splice(drawIndex(slots.length, random), 1)[0],
  );
}

/**
 * Chooses one of the entrants, or splits them into teams, uniformly at random.
 * @returns {{ chosenIndex?: number, teamIndexes?: number[] }}
 */
export function drawOutcome({ entrantCount, teamCount, random }) {
  return teamCount
    ? { teamIndexes: drawTeamIndexes(entrantCount, teamCount, random) }
    : { chosenIndex: drawIndex(entrantCount, random) };
}

/** Returns the members of each team. */
export function groupByTeam(entrants, teamIndexes) {
  return Array.from({ length: Math.max(...teamIndexes) + 1 }, (_, teamIndex) =>
    entrants.filter((_entrant, index) => teamIndexes[index] === teamIndex),
  );
}
