export { AssetLinkScreen as default } from '@/screens/AssetLinkScreen';
