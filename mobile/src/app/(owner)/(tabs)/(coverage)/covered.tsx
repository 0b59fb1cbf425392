export { CoveredScreen as default } from '@/screens/CoveredScreen';
