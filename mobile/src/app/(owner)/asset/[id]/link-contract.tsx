export { LinkContractScreen as default } from '@/screens/LinkContractScreen';
