export { ManualsScreen as default } from '@/screens/ManualsScreen';
