import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../ui/Chip.jsx';
import { ChipRow } from '../ui/ChipRow.jsx';
import { TextField } from '../ui/TextField.jsx';
import { FieldGroup } from './FieldGroup.jsx';

/**
 * A text field of a react-hook-form whose error messages are i18n keys.
 * @param {{ suggestions?: { label: string, value: string }[] }} props Each fills the field.
 */
export function FormTextField({ control, name, suggestions = [], ...fieldProps }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <FieldGroup>
      <TextField
        ref={ref}
        value={value}
        onChangeText={onChange}
        error={t(fieldState.error?.message)}
        {...fieldProps}
      />
      {suggestions.length > 0 && (
        <ChipRow isInsideMargin>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.value}
              label={suggestion.label}
              isSelected={suggestion.value === value}
              onPress={() => onChange(suggestion.value)}
            />
          ))}
        </ChipRow>
      )}
    </FieldGroup>
  );
}
