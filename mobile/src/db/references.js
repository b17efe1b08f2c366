/**
 * Lists the columns that refer to `table`. It reads the schema, so a table added later is included.
 * @returns {Promise<{ tableName: string, columnName: string }[]>}
 */
export const listReferences = (connection, table) =>
  connection.getAllAsync(
    `SELECT tables.name AS tableName, foreignKeys."from" AS columnName
     FROM sqlite_schema AS tables JOIN pragma_foreign_key_list(tables.name) AS foreignKeys
     WHERE tables.type = 'table' AND foreignKeys."table" = ?`,
    [table],
  );

/** Returns the condition that no row of another table refers to the row of `table`. */
export async function buildUnreferencedCondition(connection, table) {
  const conditions = (await listReferences(connection, table)).map(
    ({ tableName, columnName }) => `${table}.id NOT IN (SELECT ${columnName} FROM ${tableName})`,
  );
  return conditions.join(' AND ');
}
