/**
 * Stands in for `POST /sync` of one account, without paging or validation. The simulation in
 * e2e/flows runs the engine against the real server.
 */
export function createSyncRoute() {
  const recordsByKey = new Map();
  const resultsByChangeId = new Map();
  let latestVersion = 0;

  const getRecord = (type, id) => recordsByKey.get(`${type} ${id}`);

  /** Writes as another device would. A record without `data` is a tombstone. */
  function putRecord(fields) {
    latestVersion += 1;
    const record = { version: latestVersion, editVersion: latestVersion, ...fields };
    recordsByKey.set(`${record.type} ${record.id}`, record);
    return latestVersion;
  }

  function applyChange({ changeId, baseVersion, ...fields }) {
    if (resultsByChangeId.has(changeId)) return resultsByChangeId.get(changeId);
    const isCurrent = baseVersion === (getRecord(fields.type, fields.id)?.version ?? 0);
    const code = isCurrent ? route.errorCodesById[fields.id] : 'conflict';
    if (code) return { error: { code, message: code } };
    resultsByChangeId.set(changeId, { version: putRecord(fields) });
    return resultsByChangeId.get(changeId);
  }

  const route = {
    /** Changes to the records with these ids are refused. */
    errorCodesById: {},
    getRecord,
    putRecord,
    clearRecords: () => recordsByKey.clear(),
    handleRequest: ({ body: { cursor, changes } }) => ({
      results: changes.map(applyChange),
      records: [...recordsByKey.values()].filter(({ version }) => version > Number(cursor)),
      cursor: String(latestVersion),
      hasMore: false,
    }),
  };
  return route;
}
