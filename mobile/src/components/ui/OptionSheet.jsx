import { View } from 'react-native';
import { RadioRow } from './RadioRow.jsx';
import { Sheet } from './Sheet.jsx';

/**
 * Chooses one of a short list, then closes.
 * @param {{ options: { value: unknown, label: string, subtitle?: string }[] }} props
 */
export function OptionSheet({ options, value, onChange, onClose, ...sheetProps }) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View role="radiogroup">
        {options.map((option) => (
          <RadioRow
            key={option.label}
            title={option.label}
            subtitle={option.subtitle}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
