/** @returns {import('../../src/api/generated/types.gen.js').LinkedAccount} */
export const buildLinkedAccount = (overrides) => ({
  username: 'meeple',
  status: 'ok',
  canUpload: true,
  lastSyncAt: '2026-03-01T12:00:00.000Z',
  revision: 0,
  syncedCounts: { play: 1284, collectionItem: 212, wishlistItem: 31 },
  pendingCount: 0,
  missingCount: 0,
  reviews: [],
  rejectionCount: 0,
  rejections: [],
  ...overrides,
});

export const REVIEW_ID = 'a'.repeat(32);

/** @param {object} countsByType The counts that are not zero, by record type. */
export const buildReview = (kind, countsByType) => ({
  id: REVIEW_ID,
  kind,
  counts: Object.fromEntries(
    Object.entries(countsByType).map(([type, counts]) => [
      type,
      { addedCount: 0, editedCount: 0, removedCount: 0, ...counts },
    ]),
  ),
});

export const buildRejection = (overrides) => ({
  type: 'play',
  id: '00000000-0000-4000-8000-000000000000',
  gameName: 'Lantern Harbor',
  playedAt: '2026-02-27',
  reason: 'refused',
  message: 'Invalid item. Play not saved.',
  ...overrides,
});
