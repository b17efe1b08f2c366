import { z } from 'zod';
import { zQuestionStatus, zSource, zTokenEvent } from '../../api/generated/zod.gen.js';
import { CodedError } from '../../lib/CodedError.js';
import { listGameIds } from '../../lib/games.js';
import { externalIdSchema, playerSchema, playSchema } from '../../lib/plays/playRecord.js';
import { MAX_QUESTION_LENGTH } from '../../lib/questions.js';
import {
  collectionRecordSchema,
  gameRecordSchema,
  SkippedRecordError,
  wishlistRecordSchema,
} from '../../lib/transfer/records.js';
import { createListConverter } from './batches.js';

export const BACKUP_JSON_PATH = 'quibble.json';
export const BACKUP_HEADER = { format: 'quibble', version: 1 };

const LIST_NAMES = ['games', 'players', 'plays', 'collection', 'wishlist', 'questions'];

const questionRecordSchema = z.object({
  id: z.guid(),
  gameId: externalIdSchema,
  text: z.string().min(1).max(MAX_QUESTION_LENGTH),
  previousText: z.string().max(MAX_QUESTION_LENGTH).nullable(),
  // An answer that was still awaited has no request behind it now, so it gets the Retry button.
  status: zQuestionStatus.exclude(['streaming']).catch('failed'),
  answerSegments: z.array(zTokenEvent),
  sources: z.array(zSource),
  uncoveredText: z.string().nullable(),
  searchedPageCount: z.int().nullable(),
  viaVoice: z.boolean(),
  createdAt: z.iso.datetime({ offset: true }),
});

function checkHeader(json) {
  if (json.version > BACKUP_HEADER.version) {
    throw new CodedError('newerBackup', `Backup version ${json.version} is not supported`);
  }
  const hasEveryList = LIST_NAMES.every((listName) => Array.isArray(json[listName]));
  if (json.version !== BACKUP_HEADER.version || !hasEveryList) {
    throw new CodedError('damagedFile', `The backup lacks version or one of ${LIST_NAMES}`);
  }
}

/**
 * Converts the parsed JSON of a backup to `{ dataset, skipped }`.
 * @param {{ hasPhoto: (photoId: string) => boolean }} options A play keeps only such photos.
 */
export async function readBackup(json, { hasPhoto, onProgress }) {
  checkHeader(json);
  const { skipped, skipRecord, convertList } = createListConverter();
  const parseList = (listName, schema, options) =>
    convertList(listName, json[listName], {
      convertRecord: (record) => schema.parse(record),
      ...options,
    });

  const games = await parseList('games', gameRecordSchema);
  const namesByGameId = new Map(games.map((game) => [game.id, game.name]));
  const listLabelParts = (record) => [
    namesByGameId.get(record.gameId),
    record.playedAt,
    record.text,
  ];

  function checkGames(record) {
    if (listGameIds(record).every((gameId) => namesByGameId.has(gameId))) return record;
    throw new SkippedRecordError('unknownGame');
  }

  function dropMissingPhotos(play) {
    if (play.photoIds.every(hasPhoto)) return play;
    skipRecord('photos', listLabelParts(play), 'missingPhoto');
    return { ...play, photoIds: play.photoIds.filter(hasPhoto) };
  }

  const parseGameRecords = (listName, schema, options) =>
    parseList(listName, schema.transform(checkGames), { listLabelParts, ...options });

  const dataset = {
    games,
    players: await parseList('players', playerSchema),
    plays: (await parseGameRecords('plays', playSchema, { onProgress })).map(dropMissingPhotos),
    collection: await parseGameRecords('collection', collectionRecordSchema),
    wishlist: await parseGameRecords('wishlist', wishlistRecordSchema),
    questions: await parseGameRecords('questions', questionRecordSchema),
  };
  return { dataset, skipped };
}
