import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SUPPORTED_LANGUAGES } from '../../lib/language.js';
import { useSetting } from '../../state/settings.js';
import { spacing } from '../../theme/index.js';
import { ListRow } from '../ui/ListRow.jsx';
import { OptionSheet } from '../ui/OptionSheet.jsx';
import { RowCard } from '../ui/RowCard.jsx';
import { SegmentedControl } from '../ui/SegmentedControl.jsx';
import { SwitchRow } from '../ui/SwitchRow.jsx';
import { useSheet } from '../ui/useSheet.js';

const THEME_SETTINGS = ['system', 'light', 'dark'];

/** The theme, language and haptics settings. */
export function PreferencesCard() {
  const { t } = useTranslation();
  const [theme, setTheme] = useSetting('theme');
  const [language, setLanguage] = useSetting('language');
  const [hasHaptics, setHasHaptics] = useSetting('hasHaptics');
  const languageSheet = useSheet();

  // Each language is named in that language, so that its speakers can always find it.
  const languageOptions = [
    { value: 'system', label: t('profile.settings.systemLanguage') },
    ...SUPPORTED_LANGUAGES.map((lng) => ({
      value: lng,
      label: t('profile.settings.languageName', { lng }),
    })),
  ];

  return (
    <RowCard title={t('profile.settings.preferences')}>
      <View style={styles.theme}>
        <ListRow icon="contrast-outline" title={t('profile.settings.theme')} />
        <SegmentedControl
          label={t('profile.settings.theme')}
          options={THEME_SETTINGS.map((value) => ({
            value,
            label: t(`profile.settings.themes.${value}`),
          }))}
          value={theme}
          onChange={setTheme}
        />
      </View>
      <ListRow
        icon="language-outline"
        title={t('profile.settings.language')}
        value={languageOptions.find((option) => option.value === language).label}
        onPress={languageSheet.open}
      />
      <SwitchRow
        icon="pulse-outline"
        title={t('profile.settings.haptics')}
        subtitle={t('profile.settings.hapticsHint')}
        value={hasHaptics}
        onValueChange={setHasHaptics}
      />
      <OptionSheet
        {...languageSheet.props}
        title={t('profile.settings.language')}
        options={languageOptions}
        value={language}
        onChange={setLanguage}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  theme: { paddingBottom: spacing.sm },
});
