import { Icon } from './Icon.jsx';
import { ListRow } from './ListRow.jsx';

export function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      }
      {...rowProps}
    />
  );
}
