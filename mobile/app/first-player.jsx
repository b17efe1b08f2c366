import { Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NameDraw } from '../src/components/firstPlayer/NameDraw.jsx';
import { TouchDraw } from '../src/components/firstPlayer/TouchDraw.jsx';
import { Screen } from '../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../src/components/ui/ScreenHeader.jsx';
import { SegmentedControl } from '../src/components/ui/SegmentedControl.jsx';
import { TEAM_COUNTS } from '../src/lib/table/draw.js';
import { useHasFeature } from '../src/state/pro/offer.js';
import { spacing } from '../src/theme/index.js';

export default function FirstPlayerScreen() {
  const { t } = useTranslation();
  const canSplitTeams = useHasFeature('teamSplit');
  const [method, setMethod] = useState('fingers');
  const [selectedTeamCount, setSelectedTeamCount] = useState(null);
  const teamCount = canSplitTeams ? selectedTeamCount : null;

  return (
    <Screen>
      {/* A finger near the edge must not start iOS's back swipe. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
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
