import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button.jsx';
import { ChoiceSheet } from './ChoiceSheet.jsx';
import { FilterChip } from './FilterChip.jsx';

/** Filters by one of `items`. `sheet` comes from useSheet, and `onChange(null)` clears. */
export function ChoiceFilter({ label, sheet, items = [], selectedId, renderLeading, onChange }) {
  const { t } = useTranslation();
  const selectedName = items.find((item) => item.id === selectedId)?.name ?? label;

  function selectId(id) {
    sheet.close();
    onChange(id);
  }

  return (
    <>
      <FilterChip label={label} value={selectedId && selectedName} onPress={sheet.open} />
      <ChoiceSheet
        {...sheet.props}
        title={label}
        items={items}
        selectedId={selectedId}
        searchProps={{ label: t('common.search') }}
        renderLeading={renderLeading}
        onSelect={(item) => selectId(item.id)}
        footer={
          selectedId && (
            <Button
              variant="secondary"
              label={t('plays.filter.clear')}
              onPress={() => selectId(null)}
            />
          )
        }
      />
    </>
  );
}
