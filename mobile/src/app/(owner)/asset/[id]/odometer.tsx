export { OdometerScreen as default } from '@/screens/OdometerScreen';
