import { requireOptionalNativeModule } from 'expo';

export const fold = {
  /**
   * Calls `listener(hinge)` with the current Hinge, or null, and on each change. Returns the
   * unsubscribe function. Only Android has the module, which is in modules/fold.
   */
  subscribe(listener) {
    const foldModule = requireOptionalNativeModule('Fold');
    const subscription = foldModule?.addListener('onHingeChange', ({ hinge }) => listener(hinge));
    listener(foldModule?.getHinge() ?? null);
    return () => subscription?.remove();
  },
};
