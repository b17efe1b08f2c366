import { groupWishlistItems, mergeWishlistItems, wishlistFormSchema } from './wishlist.js';

test('groups items from the highest priority down and omits empty levels', () => {
  const groups = groupWishlistItems([{ level: 4 }, { level: 1 }, { level: 4 }]);

  expect(groups).toEqual([
    { levelName: 'mustHave', items: [{ level: 1 }] },
    { levelName: 'thinkingAboutIt', items: [{ level: 4 }, { level: 4 }] },
  ]);
});

test.each([
  [500, true],
  [501, false],
])('a note of %d characters has the validity %s', (length, isValid) => {
  const result = wishlistFormSchema.safeParse({ level: 1, note: 'x'.repeat(length) });

  expect(result.success).toBe(isValid);
});

test.each([
  [['Wooden', 'Used'], 'Wooden\nUsed'],
  [['Wooden', 'Wooden'], 'Wooden'],
  [['', 'Used'], 'Used'],
])('merges the notes %j into %j', (notes, expectedNote) => {
  const item = mergeWishlistItems(notes.map((note) => ({ level: 2, note })));

  expect(item.note).toBe(expectedNote);
});
