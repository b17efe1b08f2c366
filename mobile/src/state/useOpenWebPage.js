import { useRuntime } from './runtime.js';

/** Returns `openWebPage(url)`. A failure, as on a phone without a browser, shows a toast. */
export function useOpenWebPage() {
  const { services, showError } = useRuntime();
  return (url) => services.links.openWebPage(url).catch(showError);
}
