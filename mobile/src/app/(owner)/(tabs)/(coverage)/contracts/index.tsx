export { ContractsScreen as default } from '@/screens/ContractsScreen';
