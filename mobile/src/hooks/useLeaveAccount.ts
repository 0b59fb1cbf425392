import { useAccount } from '@/context/AccountProvider';
import { deleteMe, deleteSession } from '@/services/api/account';
import { endSession } from '@/services/session/session';
import { wipeAccount } from '@/services/session/wipe';

export function useLeaveAccount() {
  const account = useAccount();

  return {
    /** Works offline too. What waits in the queue stays for this account's next sign-in. */
    async signOut() {
      await deleteSession().catch(() => undefined);
      await wipeAccount(account, 'signedOut');
      await endSession('left');
    },
    async deleteAccount() {
      await deleteMe();
      await wipeAccount(account, 'deleted');
      await endSession('left');
    },
  };
}
