import { router, useNavigation } from 'expo-router';

/**
 * Returns `pushRoute(href)`, for a route that may already be in front with other parameters, where
 * `router.navigate` would reuse it. Unlike `router.push`, it ignores the second tap of a double tap.
 */
export function usePushRoute() {
  const navigation = useNavigation();
  return function pushRoute(href) {
    if (navigation.isFocused()) router.push(href);
  };
}
