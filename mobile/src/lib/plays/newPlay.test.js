import { parsePlayDraft, resolveDraftPlayers } from './newPlay.js';

test.each([undefined, '{', 'null', '{"players":[{"name":" "}]}'])(
  'ignores the draft %j',
  (text) => {
    expect(parsePlayDraft(text)).toBeNull();
  },
);

test('seats a known player once when two draft players share the name', () => {
  const draft = { players: [{ name: 'zoe' }, { name: 'Zoe' }] };

  const players = resolveDraftPlayers(draft, [{ id: 'known', name: 'Zoë' }], () => 'new');

  expect(players).toMatchObject([
    { playerId: 'known', name: 'Zoë' },
    { playerId: 'new', name: 'Zoe' },
  ]);
});
