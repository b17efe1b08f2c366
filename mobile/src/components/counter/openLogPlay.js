import { router } from 'expo-router';
import { buildPlayDraft } from '../../lib/table/lifeSession.js';

/** Opens Log Play above the counter, so that leaving the form returns to the unchanged game. */
export function openLogPlay(session, endedAt) {
  const { playId, gameId } = session;
  const draft = JSON.stringify(buildPlayDraft(session, endedAt));
  router.navigate({ pathname: '/play/new', params: { playId, draft, ...(gameId && { gameId }) } });
}
