/** Returns one `{ id, status, error? }` per write, in order. */
export async function postWrites(client, writes) {
  const { results } = await client.sendRequest({
    method: 'POST',
    url: '/sync',
    data: { writes },
    isExpectedResponse: ({ data }) => data?.results?.length === writes.length,
  });
  return results;
}

export function getWritePage(client, cursor) {
  return client.sendRequest({
    method: 'GET',
    url: '/sync',
    params: { since: cursor },
    isExpectedResponse: ({ data }) => Array.isArray(data?.writes) && Boolean(data.cursor),
  });
}
