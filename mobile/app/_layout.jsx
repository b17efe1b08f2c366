import { Pane } from '../src/components/panes/Pane.jsx';
import { PaneLayoutProvider } from '../src/components/panes/PaneLayoutProvider.jsx';
import { SplitView } from '../src/components/panes/SplitView.jsx';
import { AppEffects } from '../src/components/shell/AppEffects.jsx';
import { AppProviders } from '../src/components/shell/AppProviders.jsx';
import { RootStack } from '../src/components/shell/RootStack.jsx';
import { ToastHost } from '../src/components/shell/ToastHost.jsx';
import { SheetHost } from '../src/components/ui/SheetHost.jsx';

export { FailureScreen as ErrorBoundary } from '../src/components/shell/FailureScreen.jsx';

// Puts the tabs beneath a screen that a link opens.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppProviders>
      <PaneLayoutProvider>
        <SheetHost>
          <SplitView>
            <RootStack />
          </SplitView>
        </SheetHost>
        <Pane name="first" isOverlay>
          <ToastHost />
        </Pane>
      </PaneLayoutProvider>
      <AppEffects />
    </AppProviders>
  );
}
