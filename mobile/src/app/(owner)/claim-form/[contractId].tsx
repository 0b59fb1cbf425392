export { ClaimFormScreen as default } from '@/screens/ClaimFormScreen';
