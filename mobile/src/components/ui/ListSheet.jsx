import { Fragment } from 'react';
import { View } from 'react-native';
import { List } from './List.jsx';
import { Sheet } from './Sheet.jsx';

const MAX_FITTED_ROW_COUNT = 12;

/** A sheet as tall as its read-only rows. A long list fills the screen and is virtualized. */
export function ListSheet({ data, renderItem, emptyState, ...sheetProps }) {
  if (data.length > MAX_FITTED_ROW_COUNT) {
    return (
      <Sheet isFullHeight {...sheetProps}>
        <List data={data} keyExtractor={(_item, index) => String(index)} renderItem={renderItem} />
      </Sheet>
    );
  }
  const rows = data.map((item, index) => <Fragment key={index}>{renderItem({ item })}</Fragment>);
  return <Sheet {...sheetProps}>{rows.length > 0 ? <View>{rows}</View> : emptyState}</Sheet>;
}
