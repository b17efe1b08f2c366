import { joinDetails } from '../../lib/text.js';

/** Returns "Backgammon rules · p. 2". */
export const formatCitation = (t, { rulebookTitle, page }) =>
  t('ask.source.citation', { title: rulebookTitle, page });

/** Returns "Page 2 · Moving". */
export const formatSourceLocation = (t, { page, section }) =>
  joinDetails([t('ask.source.page', { page }), section]);
