import { z } from 'zod';

export const MAX_USERNAME_LENGTH = 50;
export const MAX_PASSWORD_LENGTH = 200;

/** The record types that sync with BoardGameGeek, in the order in which they are shown. */
export const COMMUNITY_RECORD_TYPES = ['play', 'collectionItem', 'wishlistItem'];

/** The messages of both schemas are i18n keys. */
export const linkFormSchema = z.object({
  username: z.string().trim().min(1, 'community.errors.missingUsername'),
  password: z.string(),
});

export const passwordSchema = z.string().min(1, 'community.errors.missingPassword');

/**
 * Returns the one state that describes `account`. What the user can act on comes first.
 * @param {import('../api/generated/types.gen.js').LinkedAccount} account
 */
export function getLinkState({ status, progress, reviews, rejectionCount }) {
  if (progress) return 'syncing';
  if (status !== 'ok') return status;
  if (reviews.length > 0) return 'review';
  return rejectionCount > 0 ? 'rejected' : 'synced';
}
