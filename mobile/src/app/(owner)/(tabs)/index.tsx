export { GarageScreen as default } from '@/screens/GarageScreen';
