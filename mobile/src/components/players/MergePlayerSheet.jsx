import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMergePlayers } from '../../state/plays/players.js';
import { ChoiceSheet } from '../plays/ChoiceSheet.jsx';
import { ConfirmSheet } from '../ui/ConfirmSheet.jsx';
import { PlayerAvatar } from './PlayerAvatar.jsx';

/** Chooses which of `targets` takes over the plays of `source`, and confirms the change. */
export function MergePlayerSheet({ isOpen, onClose, source, targets }) {
  const { t } = useTranslation();
  const mergePlayers = useMergePlayers();
  const [target, setTarget] = useState(null);
  const names = { sourceName: source.name, targetName: target?.name };
  return (
    <>
      <ChoiceSheet
        isOpen={isOpen && target === null}
        onClose={onClose}
        title={t('plays.merge.chooseTarget', names)}
        items={targets}
        searchProps={{ label: t('common.search') }}
        renderLeading={(player) => <PlayerAvatar player={player} />}
        onSelect={setTarget}
      />
      <ConfirmSheet
        isOpen={target !== null}
        isDestructive
        onClose={() => setTarget(null)}
        title={t('plays.merge.title', names)}
        message={t('plays.merge.message', { ...names, count: source.playCount })}
        confirmLabel={t('plays.merge.confirm')}
        isLoading={mergePlayers.isPending}
        onConfirm={() => mergePlayers.mutate({ sourceId: source.id, targetId: target.id })}
      />
    </>
  );
}
