import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { normalizeSearchText } from '../../lib/text.js';
import { spacing } from '../../theme/index.js';
import { Button } from '../ui/Button.jsx';
import { List } from '../ui/List.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { RadioRow } from '../ui/RadioRow.jsx';
import { SearchField } from '../ui/SearchField.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { Text } from '../ui/Text.jsx';

function ChoiceList(props) {
  const { items, selectedId, searchProps, emptyText, renderLeading } = props;
  const { onSelect, onAdd, onClose } = props;
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = normalizeSearchText(text);
  const matches = items.filter((item) => normalizeSearchText(item.name).includes(query));
  const exactMatch = matches.find((item) => normalizeSearchText(item.name) === query);
  const canAdd = Boolean(onAdd) && query !== '' && !exactMatch;

  function selectItem(item) {
    setText('');
    onSelect(item);
  }

  function submitText() {
    if (exactMatch) selectItem(exactMatch);
    if (!canAdd) return;
    setText('');
    onAdd(text.trim());
  }

  function submitAndClose() {
    submitText();
    onClose();
  }

  function renderItem({ item }) {
    const rowProps = {
      title: item.name,
      subtitle: t('plays.playCount', { count: item.playCount }),
      leading: renderLeading(item),
      onPress: () => selectItem(item),
    };
    if (selectedId === undefined) return <ListRow {...rowProps} trailing={null} />;
    return <RadioRow {...rowProps} isSelected={item.id === selectedId} />;
  }

  const addRow = (
    <ListRow
      icon="add-circle-outline"
      title={t('games.picker.addByName', { name: text.trim() })}
      trailing={null}
      onPress={submitText}
    />
  );
  const emptyMessage = (
    <Text color="textSecondary" align="center" style={styles.empty}>
      {emptyText ?? t('plays.filter.noChoices')}
    </Text>
  );

  return (
    <>
      <SearchField
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        style={styles.search}
        {...searchProps}
      />
      <List
        data={matches}
        renderItem={renderItem}
        ListHeaderComponent={canAdd ? addRow : null}
        ListEmptyComponent={canAdd ? null : emptyMessage}
      />
      {onAdd && <Button label={t('common.done')} onPress={submitAndClose} style={styles.done} />}
    </>
  );
}

/**
 * Chooses from a searchable list of games, players or places.
 * @param {object} props
 * @param {{ id: string, name: string, playCount: number }[]} props.items
 * @param {string | null} [props.selectedId] When given, the rows are radio buttons.
 * @param {object} props.searchProps The props of the SearchField.
 * @param {(name: string) => void} [props.onAdd] Offers the typed name as a new item. "Done" adds it too.
 */
export function ChoiceSheet({ isOpen, onClose, title, subtitle, footer, ...listProps }) {
  return (
    <Sheet isFullHeight {...{ isOpen, onClose, title, subtitle, footer }}>
      <ChoiceList {...listProps} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  done: { marginHorizontal: spacing.screen, marginBottom: spacing.lg },
  empty: { paddingVertical: spacing.xl },
});
