import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

/** Triggers the screen's RefreshControl, which has no role or label to find it by. */
export const pullToRefresh = () =>
  act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
