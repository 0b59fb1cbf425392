import { router } from 'expo-router';

/** Without a coverage's id, the form adds one. */
export const openCoverageForm = (id: string, coverageId?: string): void =>
  router.push({ pathname: '/asset/[id]/coverage', params: coverageId ? { id, coverageId } : { id } });
