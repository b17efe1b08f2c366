import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.4;

/** True when text is so large that rows become columns, and decoration gives up its space. */
export const useIsLargeText = () => useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
