import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import {
  COMPLEXITY_BANDS,
  MAX_DURATION_OPTIONS,
  PLAYER_COUNT_OPTIONS,
} from '../../lib/gameFilters.js';
import { usePlayHaptic } from '../../state/settings.js';
import { createThemedStyles, spacing } from '../../theme/index.js';
import { Chip } from '../ui/Chip.jsx';
import { ChipRow } from '../ui/ChipRow.jsx';
import { OptionSheet } from '../ui/OptionSheet.jsx';
import { useSheet } from '../ui/useSheet.js';
import { FilterChipGroup } from './FilterChipGroup.jsx';

/** The player count and the length are chips rather than menus, so each takes one tap. */
export function LibraryFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration } = useFormatters();
  const playHaptic = usePlayHaptic();
  const complexitySheet = useSheet();

  function changeFilters(changes) {
    playHaptic('selection');
    onChange(changes);
  }

  const playerOptions = PLAYER_COUNT_OPTIONS.map((count) => ({
    value: count,
    label: String(count),
    accessibleLabel: t('common.playerCount', { count }),
  }));
  const durationOptions = MAX_DURATION_OPTIONS.map((durationMin) => ({
    value: durationMin,
    label: formatDuration(durationMin),
    accessibleLabel: t('collection.filters.upToDuration', {
      duration: formatDuration(durationMin),
    }),
  }));
  const complexityOptions = COMPLEXITY_BANDS.map((band) => ({
    value: band,
    label: t(`collection.complexity.${band}`),
    subtitle: t(`collection.complexityRanges.${band}`),
  }));
  const complexityOption = complexityOptions.find(({ value }) => value === filters.complexityBand);

  return (
    <>
      <ChipRow isInsideMargin>
        <FilterChipGroup
          label={t('collection.filters.players')}
          options={playerOptions}
          value={filters.playerCount}
          onChange={(playerCount) => changeFilters({ playerCount })}
        />
      </ChipRow>
      <ChipRow isInsideMargin>
        <FilterChipGroup
          label={t('collection.filters.upTo')}
          options={durationOptions}
          value={filters.maxDurationMin}
          onChange={(maxDurationMin) => changeFilters({ maxDurationMin })}
        />
        <View style={styles.divider} />
        <Chip
          role="checkbox"
          label={t('collection.unplayed')}
          isSelected={filters.isUnplayed}
          onPress={() => changeFilters({ isUnplayed: !filters.isUnplayed })}
        />
        <Chip
          label={complexityOption?.label ?? t('collection.filters.complexity')}
          trailingIcon="chevron-down"
          isSelected={Boolean(complexityOption)}
          onPress={complexitySheet.open}
        />
      </ChipRow>
      <OptionSheet
        {...complexitySheet.props}
        title={t('collection.filters.complexity')}
        options={[{ value: null, label: t('collection.filters.any') }, ...complexityOptions]}
        value={filters.complexityBand}
        onChange={(complexityBand) => changeFilters({ complexityBand })}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { width: 1, marginVertical: spacing.sm, backgroundColor: colors.border },
}));
