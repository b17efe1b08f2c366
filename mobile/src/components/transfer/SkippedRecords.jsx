import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../lib/text.js';
import { Icon } from '../ui/Icon.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { ListSheet } from '../ui/ListSheet.jsx';
import { RowCard } from '../ui/RowCard.jsx';
import { useSheet } from '../ui/useSheet.js';

/** Counts the records that an import leaves out, and lists each with its reason on request. */
export function SkippedRecords({ records }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  if (records.length === 0) return null;

  const title = t('transfer.skipped.title', { count: records.length });
  return (
    <>
      <RowCard>
        <ListRow
          leading={<Icon name="warning-outline" size={22} color="warning" />}
          title={title}
          value={t('transfer.skipped.show')}
          onPress={sheet.open}
        />
      </RowCard>
      <ListSheet
        {...sheet.props}
        title={title}
        data={records}
        renderItem={({ item }) => (
          <ListRow
            title={joinDetails([t(`transfer.recordKind.${item.listName}`), item.label])}
            subtitle={t(`transfer.skipReason.${item.reason}`)}
          />
        )}
      />
    </>
  );
}
