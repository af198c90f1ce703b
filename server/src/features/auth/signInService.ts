import type { AppContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import type { Account } from '../accounts/schemas';
import { getAccount } from '../accounts/service';
import { awardSignInPoints } from '../points/ledgerService';
import { normalizeAddress } from './address';
import { consumeSignInCode } from './codeService';
import type { CodeVerification } from './schemas';
import { startSession } from './sessionService';

export async function signIn(
  appContext: AppContext,
  { channel, code, deviceName, ...verification }: CodeVerification,
): Promise<{ token: string; account: Account | null }> {
  const address = normalizeAddress(channel, verification.address);
  await consumeSignInCode(appContext, address, code);
  return runInTransaction(appContext, async context => {
    const { token, userId } = await startSession(context, {
      channel,
      address,
      deviceName,
    });
    if (!userId) {
      return { token, account: null };
    }
    await awardSignInPoints(context, userId);
    return { token, account: await getAccount(context, userId) };
  });
}
