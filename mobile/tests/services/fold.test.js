import { requireOptionalNativeModule } from 'expo';
import { fold } from '../../src/services/fold.js';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const HINGE = { x: 410, y: 0, width: 20, height: 740, orientation: 'vertical', isSeparating: true };

/** Installs a module that starts unfolded, and returns its listeners by event name. */
function mockFoldModule() {
  const listeners = new Map();
  requireOptionalNativeModule.mockReturnValue({
    getHinge: () => HINGE,
    addListener(eventName, listener) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
  });
  return listeners;
}

test('reports the current hinge and each change', () => {
  const moduleListeners = mockFoldModule();
  const listener = jest.fn();

  fold.subscribe(listener);
  moduleListeners.get('onHingeChange')({ hinge: null });

  expect(listener.mock.calls).toEqual([[HINGE], [null]]);
});

test('removes its listener on unsubscribing', () => {
  const moduleListeners = mockFoldModule();
  const unsubscribe = fold.subscribe(jest.fn());

  unsubscribe();

  expect(moduleListeners.size).toBe(0);
});

test('reports no hinge where the module is absent', () => {
  requireOptionalNativeModule.mockReturnValue(null);
  const listener = jest.fn();

  const unsubscribe = fold.subscribe(listener);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[null]]);
});
