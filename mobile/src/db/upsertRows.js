/**
 * Inserts `rows`, or updates the given `columns` of those whose key exists. All rows travel as
 * one JSON parameter, so any row count costs one native call. Booleans are stored as 0 or 1,
 * objects and arrays as JSON, and absent values as NULL.
 * @param {import('./database.js').Connection} connection
 * @param {{ table: string, columns: string[], keyColumns?: string[] }} target Trusted identifiers.
 * @param {object[]} rows
 */
export async function upsertRows(connection, { table, columns, keyColumns = ['id'] }, rows) {
  if (rows.length === 0) return;
  const quotedColumns = columns.map((column) => `"${column}"`);
  const selections = columns.map((_, index) => `cells ->> ${index}`);
  const assignments = quotedColumns.map((column) => `${column} = excluded.${column}`);
  // Without MATERIALIZED, json_each would serialize a row again for each of its columns.
  // Without a WHERE clause, SQLite would parse ON CONFLICT as a join constraint.
  await connection.runAsync(
    `WITH source AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?))
     INSERT INTO ${table} (${quotedColumns.join()})
     SELECT ${selections.join()} FROM source WHERE true
     ON CONFLICT (${keyColumns.join()}) DO UPDATE SET ${assignments.join()}`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  );
}
