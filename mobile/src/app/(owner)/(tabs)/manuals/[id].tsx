export { ManualPageScreen as default } from '@/screens/ManualPageScreen';
