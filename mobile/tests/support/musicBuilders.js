import { buildUser } from './builders.js';

export const SOUNDTRACK_ROUTE = 'POST /games/2397/soundtrack';
export const AMBIENCE_ID = 'fireside-1';

export const PRO_USER = buildUser({ isPro: true, proExpiresAt: '2027-02-09T12:00:00Z' });

export function buildSoundtrack({ id = 'original', status = 'ready' } = {}) {
  return {
    id,
    title: 'Amber Company',
    durationSeconds: 184,
    status,
    ...(status === 'ready' && { trackUrl: `/music/tracks/${id}/audio.flac` }),
    ambience: { id: AMBIENCE_ID, name: 'fireside', url: '/music/ambiences/fireside/audio.flac' },
  };
}

/** Replies with a rendered soundtrack whose id is the requested mood. */
export const handleSoundtrackRequest = ({ body }) => buildSoundtrack({ id: body.mood });
