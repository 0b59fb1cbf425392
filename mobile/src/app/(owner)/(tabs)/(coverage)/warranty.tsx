export { WarrantyScreen as default } from '@/screens/WarrantyScreen';
