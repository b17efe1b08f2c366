import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme/index.js';
import { Icon } from './Icon.jsx';
import { IconButton } from './IconButton.jsx';
import { TextInput } from './TextInput.jsx';
import { useIsLargeText } from './useIsLargeText.js';

const MAX_QUERY_LENGTH = 200;

/** `label` is the accessible name, and the placeholder unless large text would cut it off. */
export function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? t('common.search') : label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
}));
