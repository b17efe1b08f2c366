import { z } from 'zod';
import { CodedError } from './CodedError.js';

/** From the highest priority to the lowest. */
export const WISHLIST_LEVELS = { mustHave: 1, loveToHave: 2, likeToHave: 3, thinkingAboutIt: 4 };

export const MAX_WISHLIST_NOTE_LENGTH = 500;

export const wishlistFormSchema = z.object({
  level: z.enum(WISHLIST_LEVELS),
  note: z.string().trim().max(MAX_WISHLIST_NOTE_LENGTH),
});

/** Groups `items` by level, highest priority first, in their order. Omits empty levels. */
export function groupWishlistItems(items) {
  return Object.entries(WISHLIST_LEVELS)
    .map(([levelName, level]) => ({
      levelName,
      items: items.filter((item) => item.level === level),
    }))
    .filter((group) => group.items.length > 0);
}

/**
 * Returns the highest priority of `items` and their distinct notes, one to a line.
 * @throws An error with the code `wishlistNotesTooLong` when the notes do not fit in one.
 */
export function mergeWishlistItems(items) {
  const note = [...new Set(items.map((item) => item.note))].filter(Boolean).join('\n');
  if (note.length > MAX_WISHLIST_NOTE_LENGTH) {
    const message = `Merged note length ${note.length} exceeds ${MAX_WISHLIST_NOTE_LENGTH}`;
    throw new CodedError('wishlistNotesTooLong', message);
  }
  return { level: Math.min(...items.map((item) => item.level)), note };
}
