import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { List } from '@/components/ui/List';

const listOf = (...rows) => <List data={rows} keyExtractor={String} renderItem={({ item }) => <Text>{item}</Text>} />;

test('a row that reports its size after the list has shrunk is ignored', () => {
  render(listOf('a', 'b', 'c'));
  let cell = screen.getByText('c');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(listOf('a'));
  expect(() => onLayout({ nativeEvent: { layout: { width: 300, height: 80 } } })).not.toThrow();
  expect(screen.queryByText('c')).toBeNull();
});
