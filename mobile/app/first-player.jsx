import { Stack } from 'expo-router';
import { FirstPlayerPage } from '../src/components/firstPlayer/FirstPlayerPage.jsx';

export default function FirstPlayerScreen() {
  return (
    <>
      {/* A finger near the edge must not start iOS's back swipe. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <FirstPlayerPage />
    </>
  );
}
