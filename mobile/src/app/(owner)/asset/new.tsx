export { AddAssetScreen as default } from '@/screens/AddAssetScreen';
