import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '@/hooks/useTheme';

export function PullToRefresh(props: RefreshControlProps) {
  const { accent, card } = useColors();
  return <RefreshControl tintColor={accent.fill} colors={[accent.fill]} progressBackgroundColor={card} {...props} />;
}
