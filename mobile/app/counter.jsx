import { Stack } from 'expo-router';
import { LocalCounter } from '../src/components/counter/LocalCounter.jsx';
import { ReturnToTable } from '../src/components/counter/ReturnToTable.jsx';
import { useLifeSession, useLocalCounter } from '../src/state/table/counter.js';

export default function CounterScreen() {
  const counter = useLocalCounter();
  const hasGame = useLifeSession(counter, Boolean);
  return (
    <>
      {/* A tap near the edge must not start iOS's back swipe. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {hasGame ? <LocalCounter counter={counter} /> : <ReturnToTable />}
    </>
  );
}
