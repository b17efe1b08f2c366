import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../lib/text.js';
import { List } from '../ui/List.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { Notice } from '../ui/Notice.jsx';
import { Sheet } from '../ui/Sheet.jsx';
import { useSheet } from '../ui/useSheet.js';

/** Counts the records that an import leaves out, and lists each with its reason on request. */
export function SkippedRecords({ records }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  if (records.length === 0) return null;

  const title = t('transfer.skipped.title', { count: records.length });
  return (
    <>
      <Notice
        icon="warning-outline"
        tone="warning"
        title={title}
        action={{ label: t('transfer.skipped.show'), onPress: sheet.open }}
      />
      <Sheet {...sheet.props} isFullHeight title={title}>
        <List
          data={records}
          keyExtractor={(_, index) => String(index)}
          renderItem={({ item }) => (
            <ListRow
              title={joinDetails([t(`transfer.recordKind.${item.listName}`), item.label])}
              subtitle={t(`transfer.skipReason.${item.reason}`)}
            />
          )}
        />
      </Sheet>
    </>
  );
}
