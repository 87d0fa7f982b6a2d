/** Returns every row of every table as one string. */
export async function dumpTables(pool) {
  const tables = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const selects = tables.rows.map(({ tablename }) => `SELECT ${tablename}::text FROM ${tablename}`);
  return JSON.stringify((await pool.query(selects.join(' UNION ALL '))).rows);
}
