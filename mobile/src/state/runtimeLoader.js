/**
 * Returns `loadRuntime()`, through which the screens and the background task share one result of
 * `buildRuntime()`. A call after a failure tries again.
 */
export function createRuntimeLoader(buildRuntime) {
  let runtimePromise;

  return function loadRuntime() {
    runtimePromise ??= buildRuntime().catch((error) => {
      runtimePromise = undefined;
      throw error;
    });
    return runtimePromise;
  };
}
