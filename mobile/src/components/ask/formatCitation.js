/** Returns "Backgammon rules · p. 2". */
export const formatCitation = (t, { rulebookTitle, page }) =>
  t('ask.source.citation', { title: rulebookTitle, page });
