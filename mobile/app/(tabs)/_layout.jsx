import { Tabs } from 'expo-router/js-tabs';
import { MiniPlayer } from '../../src/components/music/MiniPlayer.jsx';
import { TabBar, TABS } from '../../src/components/shell/TabBar.jsx';

const renderTabBar = (props) => (
  <TabBar {...props}>
    <MiniPlayer />
  </TabBar>
);

export default function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
