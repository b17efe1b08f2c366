import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEAM_COUNTS } from '../../lib/table/draw.js';
import { useHasFeature } from '../../state/pro/offer.js';
import { spacing } from '../../theme/index.js';
import { Screen } from '../ui/Screen.jsx';
import { ScreenHeader } from '../ui/ScreenHeader.jsx';
import { SegmentedControl } from '../ui/SegmentedControl.jsx';
import { NameDraw } from './NameDraw.jsx';
import { TouchDraw } from './TouchDraw.jsx';

/** The draw by fingers or by names, of one player or of teams. */
export function FirstPlayerPage() {
  const { t } = useTranslation();
  const canSplitTeams = useHasFeature('teamSplit');
  const [method, setMethod] = useState('fingers');
  const [selectedTeamCount, setSelectedTeamCount] = useState(null);
  const teamCount = canSplitTeams ? selectedTeamCount : null;

  return (
    <Screen>
      <ScreenHeader title={t('table.firstPlayer.title')} />
      <View style={styles.controls}>
        <SegmentedControl
          label={t('table.firstPlayer.method')}
          options={[
            { value: 'fingers', label: t('table.firstPlayer.fingers') },
            { value: 'names', label: t('table.firstPlayer.names') },
          ]}
          value={method}
          onChange={setMethod}
        />
        {canSplitTeams && (
          <SegmentedControl
            label={t('table.firstPlayer.mode')}
            options={[
              { value: null, label: t('table.firstPlayer.onePlayer') },
              ...TEAM_COUNTS.map((number) => ({
                value: number,
                label: t('table.firstPlayer.teams', { number }),
              })),
            ]}
            value={teamCount}
            onChange={setSelectedTeamCount}
          />
        )}
      </View>
      {method === 'fingers' ? (
        <TouchDraw key={teamCount} teamCount={teamCount} onUseNames={() => setMethod('names')} />
      ) : (
        <NameDraw key={teamCount} teamCount={teamCount} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
