import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAmbiencePercent } from '../../state/music/stores.js';
import { sizes, spacing, useTheme } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';

const STEP_PERCENT = 5;

const AMBIENCE_ICONS = {
  fireside: 'flame-outline',
  forest: 'leaf-outline',
  rain: 'rainy-outline',
  sea: 'boat-outline',
  space: 'planet-outline',
  tavern: 'beer-outline',
  wind: 'cloudy-outline',
};

/** @param {{ ambienceName?: string }} props `ambienceName` is absent until the ambience loads. */
export function AmbienceSlider({ ambienceName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [percent, setPercent] = useAmbiencePercent();
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <Text variant="bodyStrong" style={styles.label}>
          {t('music.ambience')}
        </Text>
        <Text variant="label" color="textSecondary">
          {percent === 0 ? t('music.ambienceOff') : t('music.percent', { percent })}
        </Text>
      </View>
      <View style={styles.row}>
        <Icon name={AMBIENCE_ICONS[ambienceName] ?? 'volume-low-outline'} size={22} />
        <Slider
          accessibilityLabel={t('music.ambience')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          maximumValue={100}
          step={STEP_PERCENT}
          value={percent}
          onValueChange={setPercent}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  slider: { flex: 1, height: sizes.touchTarget },
});
