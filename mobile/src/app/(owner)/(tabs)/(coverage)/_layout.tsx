export { CoverageStack as default } from '@/components/coverage/CoverageStack';

export const unstable_settings = { anchor: 'warranty' };
