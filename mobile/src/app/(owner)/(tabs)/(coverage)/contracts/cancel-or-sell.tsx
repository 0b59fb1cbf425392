import { lazyScreen } from '@/screens/lazy';

export default lazyScreen('CancelOrSellScreen');
