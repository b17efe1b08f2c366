import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { listPreferredRulebooks } from '../../lib/rulebooks.js';
import { useConversation } from '../../state/ask/conversation.js';
import { useSelectedGame } from '../../state/ask/selectedGame.js';
import {
  useDetailSelection,
  usePublishDisplayedId,
  useSelectDetail,
} from '../../state/detailPane.js';
import { useRulebookStatus } from '../../state/rulebooks/rulebookList.js';
import { formatSourceLocation } from '../ask/formatCitation.js';
import { SourceViewer } from '../ask/SourceViewer.jsx';
import { PageViewer } from '../rulebooks/PageViewer.jsx';
import { EmptyState } from '../ui/EmptyState.jsx';
import { Screen } from '../ui/Screen.jsx';
import { ScreenHeader } from '../ui/ScreenHeader.jsx';

function MissingRulebook() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="book" title={t('panes.source.title')} message={t('panes.source.message')} />
  );
}

function RulebookReader({ gameId }) {
  const { i18n } = useTranslation();
  const { query, activeRulebooks } = useRulebookStatus(gameId);
  const [rulebook] = listPreferredRulebooks(activeRulebooks, i18n.language);
  if (query.isLoading) return null;
  if (!rulebook) return <MissingRulebook />;
  return (
    <>
      <ScreenHeader title={rulebook.title} />
      <PageViewer key={rulebook.id} rulebookId={rulebook.id} pageCount={rulebook.pageCount} />
    </>
  );
}

/** The tapped source, or else the source of the latest answer, or else the game's rulebook. */
export function SourcePane() {
  const { t } = useTranslation();
  const game = useSelectedGame().data;
  const latestQuestion = useConversation(game?.id).findLast(({ sources }) => sources.length > 0);
  const source = useDetailSelection('source') ?? latestQuestion?.sources[0];
  const selectSource = useSelectDetail('source');
  usePublishDisplayedId(source?.id);

  // A tapped source lasts until the next answer or game.
  useEffect(() => () => selectSource(null), [selectSource, game?.id, latestQuestion?.id]);

  if (source) {
    return (
      <Screen>
        <ScreenHeader title={source.rulebookTitle} subtitle={formatSourceLocation(t, source)} />
        <SourceViewer key={source.id} source={source} />
      </Screen>
    );
  }
  return (
    <Screen>
      {game && <RulebookReader gameId={game.id} />}
      {game === null && <MissingRulebook />}
    </Screen>
  );
}
