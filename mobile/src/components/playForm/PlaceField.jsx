import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PLAY_LIMITS } from '../../lib/plays/playRecord.js';
import { normalizeSearchText } from '../../lib/text.js';
import { usePlaces } from '../../state/plays/plays.js';
import { FormTextField } from './FormTextField.jsx';

const SUGGESTION_LIMIT = 8;

/** Suggests the recent places, narrowed to those that match while a name is being typed. */
export function PlaceField({ control }) {
  const { t } = useTranslation();
  const { data: places = [] } = usePlaces();
  const text = useWatch({ control, name: 'place' });
  const query = places.some(({ name }) => name === text) ? '' : normalizeSearchText(text);
  return (
    <FormTextField
      control={control}
      name="place"
      label={t('plays.field.place')}
      placeholder={t('plays.form.placePlaceholder')}
      maxLength={PLAY_LIMITS.nameLength}
      suggestions={places
        .filter(({ name }) => normalizeSearchText(name).includes(query))
        .slice(0, SUGGESTION_LIMIT)
        .map(({ name }) => ({ label: name, value: name }))}
    />
  );
}
