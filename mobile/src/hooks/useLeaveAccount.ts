import { useAccount } from '@/context/AccountProvider';
import { deleteMe, deleteSession } from '@/services/api/account';
import { dropAllCopies } from '@/services/device/local-file';
import { fileCacheOf } from '@/services/file-cache/file-cache';
import { endSession } from '@/services/session/session';

import { useQueue } from './useQueue';

export function useLeaveAccount() {
  const account = useAccount();
  const queue = useQueue();

  async function clearPhone(...alongside: Promise<void>[]) {
    // First, so that nothing is saved again behind the clearing.
    account.close();
    await Promise.allSettled([account.storage.clear(), fileCacheOf(account).erase(), dropAllCopies(), ...alongside]);
    await endSession('left');
  }

  return {
    /** Works offline too. What waits in the queue stays for this account's next sign-in. */
    async signOut() {
      await deleteSession().catch(() => undefined);
      await clearPhone();
    },
    async deleteAccount() {
      await deleteMe();
      await clearPhone(queue.discardAll());
    },
  };
}
