const SELECT_KITCHEN = `
  SELECT id, owner_user_id, plan, trial_ends_at, last_sequence, token_version
  FROM kitchens WHERE id = $1`;

function mapKitchenRow(row) {
  return {
    id: row.id,
    ownerUserId: row.owner_user_id,
    plan: row.plan,
    trialEndsAt: row.trial_ends_at.toISOString(),
    lastSequence: row.last_sequence,
    tokenVersion: row.token_version,
  };
}

export async function findKitchen(database, kitchenId) {
  const { rows } = await database.query(SELECT_KITCHEN, [kitchenId]);
  return rows.map(mapKitchenRow)[0];
}

/** Like `findKitchen`, and holds the row lock until the transaction of `client` ends. */
export async function lockKitchen(client, kitchenId) {
  const { rows } = await client.query({
    name: 'lock_kitchen',
    text: `${SELECT_KITCHEN} FOR UPDATE`,
    values: [kitchenId],
  });
  return rows.map(mapKitchenRow)[0];
}

export async function updatePlan(database, kitchenId, { plan, trialEndsAt }) {
  const sql = 'UPDATE kitchens SET plan = $2, trial_ends_at = $3 WHERE id = $1';
  await database.query(sql, [kitchenId, plan, trialEndsAt]);
}
