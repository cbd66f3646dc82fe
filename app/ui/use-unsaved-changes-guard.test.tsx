import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { pressAlertButton, pressButton } from '../../test/app/user-actions';
import { Button } from './button';
import { useUnsavedChangesGuard } from './use-unsaved-changes-guard';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const BlankScreen = () => null;
let finishSave: () => void;

function EditorScreen() {
  const { leaveScreen } = useUnsavedChangesGuard(true);
  return <Button label="Save" onPress={() => (finishSave = leaveScreen)} />;
}

beforeEach(() => {
  const routes = [{ name: 'Home' }, { name: 'List' }, { name: 'Editor' }];
  render(
    <NavigationContainer ref={navigationRef} initialState={{ routes }}>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={BlankScreen} />
        <Stack.Screen name="List" component={BlankScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
});

async function goBackAndAnswer(buttonText: string) {
  await act(async () => navigationRef.goBack());
  await pressAlertButton(buttonText);
}

test.each([
  ['Keep editing', 'Editor'],
  ['Discard', 'List'],
])('after Back and "%s" the current route is %s', async (buttonText, expectedRoute) => {
  await goBackAndAnswer(buttonText);

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
});

test('leaveScreen goes back without a confirmation', async () => {
  await pressButton('Save');

  await act(async () => finishSave());

  expect(navigationRef.getCurrentRoute()?.name).toBe('List');
});

test('a save that finishes after the user has left closes no other screen', async () => {
  await pressButton('Save');
  await goBackAndAnswer('Discard');

  await act(async () => finishSave());

  expect(navigationRef.getCurrentRoute()?.name).toBe('List');
});
