import type { AppContext } from '../src/context';
import {
  signUpSchema,
  type Account,
  type SignUp,
} from '../src/features/accounts/schemas';
import { createAccount, getAccount } from '../src/features/accounts/service';
import { startSession } from '../src/features/auth/sessionService';

export interface TestUserOptions extends Partial<SignUp> {
  username: string;
  isStaff?: boolean;
}

export function getTestAddress(username: string): string {
  return `${username}@okolo.test`;
}

/** Starts a session without a code, and creates the account if `username` has none. */
export async function signInTestUser(
  context: AppContext,
  { isStaff, ...signUp }: TestUserOptions,
): Promise<{ token: string; account: Account }> {
  const session = await startSession(context, {
    channel: 'email',
    address: getTestAddress(signUp.username),
  });
  const userId =
    session.userId ??
    (
      await createAccount(
        context,
        session.identityId,
        signUpSchema.parse({ language: 'en', ...signUp }),
      )
    ).id;
  if (isStaff) {
    await context.database
      .updateTable('users')
      .set({ isStaff })
      .where('id', '=', userId)
      .execute();
  }
  return { token: session.token, account: await getAccount(context, userId) };
}
