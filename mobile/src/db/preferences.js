/** Returns every stored preference, by key. */
export async function readPreferences(connection) {
  const rows = await connection.getAllAsync('SELECT key, value FROM preferences');
  return new Map(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export function savePreference(connection, key, value) {
  return connection.runAsync('INSERT OR REPLACE INTO preferences (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
