const SELECT_KITCHEN = `
  SELECT id, owner_user_id, plan, trial_ends_at, last_sequence FROM kitchens WHERE id = $1`;

function mapKitchenRow(row) {
  return {
    id: row.id,
    ownerUserId: row.owner_user_id,
    plan: row.plan,
    trialEndsAt: row.trial_ends_at.toISOString(),
    lastSequence: row.last_sequence,
  };
}

export async function findKitchen(database, kitchenId) {
  const { rows } = await database.query(SELECT_KITCHEN, [kitchenId]);
  return rows.map(mapKitchenRow)[0];
}

/** Like `findKitchen`, and holds the row lock until the transaction of `client` ends. */
export async function lockKitchen(client, kitchenId) {
  const { rows } = await client.query(`${SELECT_KITCHEN} FOR UPDATE`, [kitchenId]);
  return rows.map(mapKitchenRow)[0];
}
