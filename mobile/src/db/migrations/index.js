import preferencesAndGames from './001_preferencesAndGames.js';
import questions from './002_questions.js';
import collection from './003_collection.js';
import plays from './004_plays.js';
import sync from './005_sync.js';

/** The schema version is the length of this list. Append to it; never edit a released entry. */
export const MIGRATIONS = [preferencesAndGames, questions, collection, plays, sync];
