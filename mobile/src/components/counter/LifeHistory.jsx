import { useTranslation } from 'react-i18next';
import { formatLife, formatLifeDelta, getElapsedMin } from '../../lib/table/lifeSession.js';
import { useFormatters } from '../../i18n/useFormatters.js';
import { useLifeSession } from '../../state/table/counter.js';
import { PlayerSwatch } from '../table/PlayerSwatch.jsx';
import { EmptyState } from '../ui/EmptyState.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { ListSheet } from '../ui/ListSheet.jsx';
import { Text } from '../ui/Text.jsx';

function ChangeRow({ session, change }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const player = session.players[change.seat];
  return (
    <ListRow
      accessible
      leading={<PlayerSwatch player={player} />}
      title={player.name}
      subtitle={t('table.history.change', {
        from: formatLife(change.life - change.delta),
        to: formatLife(change.life),
        time: formatDuration(getElapsedMin(session, change.changedAt)),
      })}
      trailing={
        <Text variant="numeral" color={change.delta > 0 ? 'success' : 'danger'}>
          {formatLifeDelta(change.delta)}
        </Text>
      }
    />
  );
}

/** A sheet with the changes of a Counter, newest first. */
export function LifeHistory({ counter, ...sheetProps }) {
  const { t } = useTranslation();
  // A tap on a panel does not render the closed sheet.
  const session = useLifeSession(counter, (current) => (sheetProps.isOpen ? current : null));

  return (
    <ListSheet
      title={t('table.history.title')}
      data={[...(session?.changes ?? [])].reverse()}
      renderItem={({ item }) => <ChangeRow session={session} change={item} />}
      emptyState={
        <EmptyState
          icon="heart-outline"
          title={t('table.history.emptyTitle')}
          message={t('table.history.emptyMessage')}
          action={{ label: t('table.history.backToGame'), onPress: sheetProps.onClose }}
        />
      }
      {...sheetProps}
    />
  );
}
