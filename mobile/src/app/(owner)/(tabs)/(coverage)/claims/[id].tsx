export { ClaimDetailScreen as default } from '@/screens/ClaimDetailScreen';
