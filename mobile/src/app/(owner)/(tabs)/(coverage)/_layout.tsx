export { CoverageStack as default } from '@/components/coverage/CoverageStack';
