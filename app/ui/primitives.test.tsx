import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { pressAlertButton, pressButton } from '../../test/app/user-actions';
import { Avatar, DateTimeField, ErrorBoundary, HtmlView, Text, useUnsavedChangesGuard } from '.';

test.each([
  ['Rosa', 'R'],
  ['maría de la Cruz', 'MC'],
  ['🔧 Acme & Sons', 'AS'],
])('Avatar abbreviates %j as %j', (name, expected) => {
  render(<Avatar name={name} />);

  expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('DateTimeField', () => {
  async function openPicker() {
    if (Platform.OS === 'ios') return screen.getByLabelText('Opens').props;
    await pressButton(/^Opens/);
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  }

  test.each([
    ['time', '09:00', '02:30'],
    ['date', '2027-01-01', '2027-03-14'],
  ] as const)('reports the picked %s as a wall-clock value', async (mode, value, expected) => {
    const onChange = jest.fn();
    render(<DateTimeField label="Opens" mode={mode} value={value} onChange={onChange} />);

    (await openPicker()).onValueChange({}, new Date('2027-03-14T02:30:00Z'));

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

describe('HtmlView', () => {
  function getWebViewProps() {
    render(<HtmlView title="Email" html="<p>Hello</p>" style={{ height: 100 }} />);
    return screen.getByLabelText('Email').props;
  }

  test('disables scripts', () => {
    expect(getWebViewProps().javaScriptEnabled).toBe(false);
  });

  test('opens a web link outside the app', () => {
    const url = 'https://example.com/quote';
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);

    expect(getWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(false);
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });

  test('ignores a link with another scheme', () => {
    expect(getWebViewProps().onShouldStartLoadWithRequest({ url: 'otherapp://pay' })).toBe(false);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});

describe('useUnsavedChangesGuard', () => {
  const Stack = createNativeStackNavigator();
  const ListScreen = () => null;

  function EditorScreen() {
    useUnsavedChangesGuard(true);
    return null;
  }

  test.each([
    ['Keep editing', 'Editor'],
    ['Discard', 'List'],
  ])('after Back and "%s" the current route is %s', async (buttonText, expectedRoute) => {
    const navigationRef = createNavigationContainerRef();
    render(
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'List' }, { name: 'Editor' }] }}
      >
        <Stack.Navigator>
          <Stack.Screen name="List" component={ListScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
        </Stack.Navigator>
      </NavigationContainer>,
    );

    await act(async () => navigationRef.goBack());
    await pressAlertButton(buttonText);

    expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
  });
});

test('ErrorBoundary mounts its children again on "Try again"', async () => {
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
