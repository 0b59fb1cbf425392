export { ConnectScreen as default } from '@/screens/ConnectScreen';
