import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { RuntimeContext } from '../../state/runtime.js';
import { FONT_ASSETS } from '../../theme/fontAssets.js';
import { FailureScreen } from './FailureScreen.jsx';

/** Holds the splash screen until the fonts and the runtime are ready, then provides the runtime. */
export function RuntimeLoader({ loadRuntime, children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [result, setResult] = useState(null);
  const isSettled = result !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (result !== null) return;
    loadRuntime().then(
      (runtime) => setResult({ runtime }),
      (error) => setResult({ error }),
    );
  }, [result, loadRuntime]);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if (result.error) return <FailureScreen error={result.error} retry={() => setResult(null)} />;
  return <RuntimeContext value={result.runtime}>{children}</RuntimeContext>;
}
