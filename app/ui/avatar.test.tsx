import { render, screen } from '@testing-library/react-native';
import { Avatar } from './avatar';

test.each([
  ['Rosa', 'R'],
  ['maría de la Cruz', 'MC'],
  ['🔧 Acme & Sons', 'AS'],
])('Avatar abbreviates %j as %j', (name, expected) => {
  render(<Avatar name={name} />);

  expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
});
