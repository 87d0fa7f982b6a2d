import { deleteAccount, putPassword } from '../api/accountApi.js';
import { postLogout } from '../api/authApi.js';
import { AppError } from '../errors/AppError.js';

/** The account actions of a signed-in kitchen that only its owner may take. */
export function createOwnerAccount({ adapters, httpClient, sessionStore }, kitchenServices) {
  const { kitchenId, client, kitchenStorage, syncStore } = kitchenServices;
  let isDeletedOnServer = false;

  // Each action can revoke the stored tokens, and a sync that used them would sign the device out.
  async function runWithoutSync(action) {
    await syncStore.stopSync();
    try {
      await action();
    } finally {
      const isSignedIn = sessionStore.getState().session?.kitchenId === kitchenId;
      if (isSignedIn && !isDeletedOnServer) syncStore.startSync();
    }
  }

  // No copy of `refreshToken` is kept, so one that the server does not revoke expires unused.
  async function revokeSession({ refreshToken }) {
    await Promise.allSettled([postLogout(httpClient, refreshToken)]);
  }

  return {
    /** Adopts the session that `requestSession()` returns, unless it is another account's. */
    reauthenticateOwner: (requestSession) =>
      runWithoutSync(async () => {
        const session = await requestSession();
        if (session.kitchenId !== kitchenId) {
          await revokeSession(session);
          throw new AppError(
            'wrong_account',
            `kitchenId must be ${kitchenId}, received ${session.kitchenId}`,
          );
        }
        const previousSession = sessionStore.getState().session;
        await sessionStore.saveSession(session);
        if (previousSession) await revokeSession(previousSession);
      }),

    changePassword: (password) =>
      runWithoutSync(async () => sessionStore.saveSession(await putPassword(client, password))),

    /** After a failure on the device, another call repeats only the device's part. */
    deleteKitchen: () =>
      runWithoutSync(async () => {
        if (!isDeletedOnServer) await deleteAccount(client);
        isDeletedOnServer = true;
        await kitchenStorage.removeAllValues();
        await adapters.fileStore.removeKitchenFiles(kitchenId);
        // `useNotificationSchedule` cancels the kitchen's notifications when its session ends.
        await sessionStore.endSession();
      }),
  };
}
