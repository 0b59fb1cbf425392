export { ContractScreen as default } from '@/screens/ContractScreen';
