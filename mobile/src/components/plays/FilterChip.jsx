import { useTranslation } from 'react-i18next';
import { Chip } from '../ui/Chip.jsx';

/** Shows the chosen `value` of a filter, or its `label` while there is none. */
export function FilterChip({ label, value, onPress }) {
  const { t } = useTranslation();
  return (
    <Chip
      label={value ?? label}
      aria-label={value ? t('plays.filter.selection', { label, value }) : label}
      trailingIcon="chevron-down"
      isSelected={Boolean(value)}
      onPress={onPress}
    />
  );
}
