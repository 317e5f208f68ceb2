import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Button } from './Button';
import { OverlayProvider } from './overlay/OverlayProvider';
import { useDiscardGuard } from './useDiscardGuard';

const Stack = createNativeStackNavigator();

function FormScreen({ navigation, route }) {
  const allowLeave = useDiscardGuard(route.params.isDirty);
  function saveForm() {
    allowLeave();
    navigation.goBack();
  }
  return (
    <>
      <Button label="Close" onPress={navigation.goBack} />
      <Button label="Save" onPress={saveForm} />
    </>
  );
}

function renderForm(isDirty) {
  const routes = [{ name: 'Home' }, { name: 'Form', params: { isDirty } }];
  render(
    <OverlayProvider dateTimePickers={{}}>
      <NavigationContainer initialState={{ routes }}>
        <Stack.Navigator>
          <Stack.Screen name="Home">{() => null}</Stack.Screen>
          <Stack.Screen name="Form" component={FormScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </OverlayProvider>,
  );
}

test.each([
  { name: 'an unchanged form closes at once', isDirty: false, buttons: ['Close'], isOpen: false },
  {
    name: 'Keep editing keeps the form',
    isDirty: true,
    buttons: ['Close', 'Keep editing'],
    isOpen: true,
  },
  { name: 'Discard closes the form', isDirty: true, buttons: ['Close', 'Discard'], isOpen: false },
  { name: 'allowLeave skips the question', isDirty: true, buttons: ['Save'], isOpen: false },
])('$name', async ({ isDirty, buttons, isOpen }) => {
  renderForm(isDirty);
  for (const name of buttons) await userEvent.press(await screen.findByRole('button', { name }));
  expect(screen.queryAllByText('Save', { includeHiddenElements: true })).toHaveLength(
    isOpen ? 1 : 0,
  );
});
