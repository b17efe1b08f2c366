import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { MiniPlayer } from '../../src/components/music/MiniPlayer.jsx';
import { useIsPaneWide } from '../../src/components/panes/paneContexts.js';
import { TabBar, TabRail, TABS } from '../../src/components/shell/TabBar.jsx';
import { spacing } from '../../src/theme/index.js';

const renderTabBar = (props) => (
  <TabBar {...props}>
    <MiniPlayer />
  </TabBar>
);

const renderTabRail = (props) => <TabRail {...props} />;

export default function TabsLayout() {
  const isWide = useIsPaneWide();
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
        tabBar={isWide ? renderTabRail : renderTabBar}
      >
        {Object.keys(TABS).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      {isWide && (
        <View style={styles.player}>
          <MiniPlayer />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  player: { paddingHorizontal: spacing.md },
});
