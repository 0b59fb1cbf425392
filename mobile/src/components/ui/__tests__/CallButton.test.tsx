import { render, screen } from '@testing-library/react-native';

import { CallButton } from '@/components/ui/CallButton';

test('with no number on file, it says where to find one', () => {
  render(<CallButton phone={null} />);
  expect(screen.getByText('Look for the phone number on your contract.')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
