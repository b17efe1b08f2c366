import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../lib/text.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';

/** One line of `details`, after a star and the formatted `rating` when there is one. */
export function RatingLine({ rating, details, color = 'textSecondary' }) {
  const { t } = useTranslation();
  const text = joinDetails([rating, ...details]);
  if (text === '') return null;
  const label = joinDetails([rating && t('games.rated', { rating }), ...details]);
  return (
    <Text variant="caption" color={color} aria-label={label}>
      {rating && <Icon name="star" size={12} color={color} />}
      {rating ? ` ${text}` : text}
    </Text>
  );
}
