/** Tests membership in a list that is bound as one JSON parameter. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';
