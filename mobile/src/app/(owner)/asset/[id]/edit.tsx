export { EditAssetScreen as default } from '@/screens/EditAssetScreen';
