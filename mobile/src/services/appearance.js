import { Appearance } from 'react-native';

export const appearance = {
  /**
   * Themes native UI, such as the keyboard and the date picker.
   * @param {'system' | 'light' | 'dark'} theme
   */
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
