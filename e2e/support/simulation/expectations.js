/** Each edit adds a unique word to a record's text, or a photo. Either one is a token. */
export function listTokens(data) {
  const words = (data?.note ?? data?.text ?? '').split(/\s+/).filter(Boolean);
  return [...words, ...(data?.photoIds ?? [])];
}

const getRecordKey = ({ type, id }) => `${type} ${id}`;

/** Derives, from the users' actions alone, what every device must hold at the end. */
export function createExpectations() {
  /** A token may vanish only after a user has seen it and deleted or rejected it. */
  const requiredTokens = new Set();
  const deletedKeys = new Set();
  const retainedKeys = new Set();
  const discardTokens = (tokens) => tokens.forEach((token) => requiredTokens.delete(token));

  return {
    requiredTokens,
    discardTokens,

    requireToken(token) {
      requiredTokens.add(token);
      return token;
    },

    recordDeletion(record) {
      discardTokens(listTokens(record.localData));
      deletedKeys.add(getRecordKey(record));
    },

    recordChoice(conflict, chosenData, rejectedData) {
      const chosenTokens = listTokens(chosenData);
      discardTokens(listTokens(rejectedData).filter((token) => !chosenTokens.includes(token)));
      if (chosenData && !rejectedData) retainedKeys.add(getRecordKey(conflict));
    },

    /** A deleted record may exist only if a user has chosen it over its deletion. */
    isRecreated: (record) =>
      deletedKeys.has(getRecordKey(record)) && !retainedKeys.has(getRecordKey(record)),
  };
}
