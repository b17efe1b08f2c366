import { StyleSheet, Switch } from 'react-native';
import { useTheme } from '../../theme/index.js';
import { ListRow } from './ListRow.jsx';

export function SwitchRow({ title, value, onValueChange, disabled, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      // The whole row toggles on touch; assistive technology reaches the switch itself.
      role="none"
      accessible={false}
      tabIndex={-1}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      trailing={
        <Switch
          // Switch ignores the `aria-*` props on a phone.
          accessibilityLabel={title}
          value={value}
          disabled={disabled}
          onValueChange={onValueChange}
          trackColor={{ false: colors.switchTrack, true: colors.primary }}
          thumbColor={colors.switchThumb}
          style={styles.switch}
        />
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'center' },
});
