import { TabStack } from '@/components/shell/TabStack';

export default function ManualsLayout() {
  return <TabStack lists={['index']} />;
}
