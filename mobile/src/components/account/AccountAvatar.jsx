import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme/index.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';

/** A disc with the initial of `name`, or with a figure when there is none. */
export function AccountAvatar({ name, size }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {name ? (
        <Text
          variant="numeral"
          color="primary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.44, lineHeight: size * 0.64 }}
        >
          {[...name][0].toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="primary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primarySubtle,
  },
}));
