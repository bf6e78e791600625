import {waitUntil, type TestUser} from '../../../../dev/testing';

export async function waitForSentPayout(
  {api}: TestUser,
  {id}: {id: string},
): Promise<void> {
  await waitUntil(async () => {
    const {status} = await api.payouts.getPayout({params: {payoutId: id}});
    return status === 'sent';
  });
}
