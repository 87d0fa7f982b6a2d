/** Returns the kitchen's new entitlement. */
export async function postPurchase(client, receipt) {
  const { entitlement } = await client.sendRequest({
    method: 'POST',
    url: '/billing/purchases',
    data: { receipt },
    isExpectedResponse: ({ data }) => Boolean(data?.entitlement),
  });
  return entitlement;
}
