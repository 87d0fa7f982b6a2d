const ISO_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

const SELECT_WRITES = `
  SELECT id, table_name AS "table", to_json(parent_ids) AS "parentIds", staff_id AS "staffId",
    to_char(created_at AT TIME ZONE 'UTC', ${ISO_FORMAT}) AS "createdAt", payload, sequence,
    to_char(received_at AT TIME ZONE 'UTC', ${ISO_FORMAT}) AS "receivedAt"
  FROM record_versions`;

/** Returns the writes from `firstSequence` to `lastSequence` inclusive, in order. */
export async function findWriteRange(database, kitchenId, firstSequence, lastSequence) {
  const { rows } = await database.query(
    `${SELECT_WRITES} WHERE kitchen_id = $1 AND sequence BETWEEN $2 AND $3 ORDER BY sequence`,
    [kitchenId, firstSequence, lastSequence],
  );
  return rows;
}

/** Returns the writes in `writeIds` and every version of `recordIds`, in sequence order. */
export async function findRelatedWrites(database, kitchenId, { writeIds, recordIds }) {
  const { rows } = await database.query(
    `${SELECT_WRITES}
    WHERE kitchen_id = $1 AND (id = ANY($2) OR record_id = ANY($3))
    ORDER BY sequence`,
    [kitchenId, writeIds, recordIds],
  );
  return rows;
}

/** Numbers `writes` from the kitchen's `last_sequence` and inserts them. */
export async function appendWrites(client, kitchenId, writes) {
  if (writes.length === 0) return;
  await client.query(
    `WITH kitchen AS (
      UPDATE kitchens SET last_sequence = last_sequence + $3 WHERE id = $1
      RETURNING last_sequence - $3 AS previous_sequence
    )
    INSERT INTO record_versions (kitchen_id, sequence, id, table_name, record_id, parent_ids,
      staff_id, created_at, received_at, payload)
    SELECT $1, previous_sequence + ordinality, id, "table", (payload ->> 'id')::uuid, "parentIds",
      "staffId", "createdAt", statement_timestamp(), payload
    FROM kitchen, ROWS FROM (
      jsonb_to_recordset($2) AS (id uuid, "table" text, "parentIds" uuid[], "staffId" uuid,
        "createdAt" timestamptz, payload jsonb)
    ) WITH ORDINALITY`,
    [kitchenId, JSON.stringify(writes), writes.length],
  );
}
