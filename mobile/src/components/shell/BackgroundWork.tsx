import { useDeployment } from '@/hooks/useMe';

/** What runs for as long as an account is signed in, whichever screen is open. */
export default function BackgroundWork() {
  useDeployment();
  return null;
}
