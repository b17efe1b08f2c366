import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mergeGameLists } from '../../lib/games.js';
import { setLowestScoreBest, setMode } from '../../lib/plays/lineup.js';
import { PLAY_LIMITS, PLAY_MODES } from '../../lib/plays/playRecord.js';
import { joinDetails } from '../../lib/text.js';
import { spacing } from '../../theme/index.js';
import { GameCover } from '../games/GameCover.jsx';
import { GamePickerSheet } from '../games/GamePickerSheet.jsx';
import { usePlayText } from '../plays/usePlayText.js';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { SegmentedControl } from '../ui/SegmentedControl.jsx';
import { SwitchRow } from '../ui/SwitchRow.jsx';
import { useSheet } from '../ui/useSheet.js';
import { FormTextField } from './FormTextField.jsx';

function ExpansionRows({ expansions, onChange }) {
  const { t } = useTranslation();
  const picker = useSheet();
  return (
    <>
      {expansions.map((expansion) => (
        <ListRow
          key={expansion.id}
          leading={<GameCover game={expansion} size={36} />}
          title={expansion.name}
          trailing={
            <IconButton
              icon="close"
              variant="plain"
              label={t('plays.form.remove', { name: expansion.name })}
              onPress={() => onChange(expansions.filter(({ id }) => id !== expansion.id))}
            />
          }
        />
      ))}
      <ListRow
        title={t('plays.form.addExpansion')}
        trailing={<Icon name="add-circle-outline" size={24} color="primary" />}
        disabled={expansions.length >= PLAY_LIMITS.expansionCount}
        onPress={picker.open}
      />
      <GamePickerSheet
        {...picker.props}
        title={t('plays.form.addExpansion')}
        onSelect={(game) => onChange(mergeGameLists(expansions, [game]))}
      />
    </>
  );
}

/** The settings that most plays do not need, collapsed to one row that summarizes them. */
export function PlayOptions({ control }) {
  const { t } = useTranslation();
  const { describeRules } = usePlayText();
  const [isRequested, setIsRequested] = useState(false);
  const { field: lineup } = useController({ control, name: 'lineup' });
  const { field: expansions } = useController({ control, name: 'expansions' });
  const { field: isIgnoredInStats } = useController({ control, name: 'isIgnoredInStats' });
  const { fieldState: quantityState } = useController({ control, name: 'quantity' });
  const isExpanded = isRequested || quantityState.invalid;
  const summary = joinDetails([
    describeRules({ ...lineup.value, isIgnoredInStats: isIgnoredInStats.value }),
    ...expansions.value.map((expansion) => expansion.name),
  ]);

  return (
    <Card style={styles.card}>
      <ListRow
        icon="options-outline"
        title={t('plays.form.options')}
        subtitle={summary || t('plays.form.optionsHint')}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
        }
        onPress={() => setIsRequested(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.options}>
          <SegmentedControl
            label={t('plays.field.mode')}
            options={PLAY_MODES.map((mode) => ({ value: mode, label: t(`plays.mode.${mode}`) }))}
            value={lineup.value.mode}
            onChange={(mode) => lineup.onChange(setMode(lineup.value, mode))}
          />
          <SwitchRow
            title={t('plays.field.isLowestScoreBest')}
            value={lineup.value.isLowestScoreBest}
            onValueChange={(value) => lineup.onChange(setLowestScoreBest(lineup.value, value))}
          />
          <SwitchRow
            title={t('plays.field.isIgnoredInStats')}
            value={isIgnoredInStats.value}
            onValueChange={isIgnoredInStats.onChange}
          />
          <ExpansionRows expansions={expansions.value} onChange={expansions.onChange} />
          <FormTextField
            control={control}
            name="quantity"
            label={t('plays.field.quantity')}
            keyboardType="number-pad"
            maxLength={5}
            onChange={() => setIsRequested(true)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
  options: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
