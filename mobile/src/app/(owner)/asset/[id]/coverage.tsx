export { CoverageFormScreen as default } from '@/screens/CoverageFormScreen';
