const ISO_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

const WRITE_COLUMNS = `
  id, table_name AS "table", to_json(parent_ids) AS "parentIds", staff_id AS "staffId",
  to_char(created_at AT TIME ZONE 'UTC', ${ISO_FORMAT}) AS "createdAt", payload, sequence,
  to_char(received_at AT TIME ZONE 'UTC', ${ISO_FORMAT}) AS "receivedAt"`;

export async function findWrite(database, kitchenId, sequence) {
  const { rows } = await database.query(
    `SELECT ${WRITE_COLUMNS} FROM record_versions WHERE kitchen_id = $1 AND sequence = $2`,
    [kitchenId, sequence],
  );
  return rows[0];
}

/** Returns up to `maxWriteCount` writes after `sequence`. The one that reaches `maxBytes` is last. */
export async function findWritePage(database, kitchenId, sequence, { maxWriteCount, maxBytes }) {
  const { rows } = await database.query(
    `SELECT ${WRITE_COLUMNS} FROM (
      SELECT *, sum(byte_count) OVER (ORDER BY sequence ROWS UNBOUNDED PRECEDING) AS end_offset
      FROM record_versions WHERE kitchen_id = $1 AND sequence > $2 AND sequence <= $3
    ) AS page
    WHERE end_offset - byte_count < $4 ORDER BY sequence`,
    [kitchenId, sequence, sequence + maxWriteCount, maxBytes],
  );
  return rows;
}

/** Returns the writes in `writeIds` and every version of `recordIds`, in sequence order. */
export async function findRelatedWrites(database, kitchenId, { writeIds = [], recordIds }) {
  // `OFFSET 0` keeps each subquery one index look-up per id. Given the kitchen_id condition, a
  // planner with stale statistics would scan the kitchen's whole history instead.
  const { rows } = await database.query(
    `SELECT DISTINCT ON (sequence) ${WRITE_COLUMNS} FROM (
      SELECT matches.* FROM unnest($2::uuid[]) AS lookup_id,
        LATERAL (SELECT * FROM record_versions WHERE id = lookup_id OFFSET 0) AS matches
      UNION ALL
      SELECT matches.* FROM unnest($3::uuid[]) AS lookup_id,
        LATERAL (SELECT * FROM record_versions WHERE record_id = lookup_id OFFSET 0) AS matches
    ) AS related
    WHERE kitchen_id = $1 ORDER BY sequence`,
    [kitchenId, writeIds, recordIds],
  );
  return rows;
}

export async function findStaffWrites(database, kitchenId) {
  const { rows } = await database.query(
    `SELECT ${WRITE_COLUMNS} FROM record_versions
    WHERE kitchen_id = $1 AND table_name = 'staff' ORDER BY sequence`,
    [kitchenId],
  );
  return rows;
}

/** Numbers `writes` from the kitchen's `last_sequence` and inserts them. */
export async function appendWrites(client, kitchenId, writes) {
  if (writes.length === 0) return;
  // A named statement is planned once per connection. Planning costs more than inserting one write.
  await client.query({
    name: 'append_writes',
    text: `WITH kitchen AS (
      UPDATE kitchens SET last_sequence = last_sequence + $3 WHERE id = $1
      RETURNING last_sequence - $3 AS previous_sequence
    )
    INSERT INTO record_versions (kitchen_id, sequence, id, table_name, record_id, parent_ids,
      staff_id, created_at, received_at, payload, byte_count)
    SELECT $1, previous_sequence + ordinality, id, "table", (payload ->> 'id')::uuid, "parentIds",
      "staffId", "createdAt", statement_timestamp(), payload, octet_length(value)
    FROM kitchen, ROWS FROM (
      jsonb_to_recordset($2) AS (id uuid, "table" text, "parentIds" uuid[], "staffId" uuid,
        "createdAt" timestamptz, payload jsonb),
      jsonb_array_elements_text($2)
    ) WITH ORDINALITY`,
    values: [kitchenId, JSON.stringify(writes), writes.length],
  });
}
