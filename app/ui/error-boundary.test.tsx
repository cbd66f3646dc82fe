import { render, screen } from '@testing-library/react-native';
import { pressButton } from '../../test/app/user-actions';
import { ErrorBoundary } from './error-boundary';
import { Text } from './text';

test('mounts its children again on "Try again"', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn().mockImplementation(() => {
    throw new Error('Render failed');
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );

  Child.mockImplementation(() => <Text>Inbox</Text>);
  await pressButton('Try again');

  expect(screen.getByText('Inbox')).toBeOnTheScreen();
  consoleError.mockRestore();
});
