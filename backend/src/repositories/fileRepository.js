export async function findFile(database, kitchenId, fileKey) {
  const { rows } = await database.query(
    'SELECT mime, bytes FROM files WHERE kitchen_id = $1 AND file_key = $2',
    [kitchenId, fileKey],
  );
  return rows[0];
}

/** Returns `{ usedBytes, hasFile }`: the size of all the files, and whether `fileKey` is one. */
export async function getFileUsage(database, kitchenId, fileKey) {
  const { rows } = await database.query(
    `SELECT coalesce(sum(octet_length(bytes)), 0)::float8 AS "usedBytes",
      coalesce(bool_or(file_key = $2), false) AS "hasFile"
    FROM files WHERE kitchen_id = $1`,
    [kitchenId, fileKey],
  );
  return rows[0];
}

export async function insertFile(database, kitchenId, { fileKey, mime, bytes }) {
  await database.query(
    `INSERT INTO files (kitchen_id, file_key, mime, bytes) VALUES ($1, $2, $3, $4)
    ON CONFLICT DO NOTHING`,
    [kitchenId, fileKey, mime, bytes],
  );
}
