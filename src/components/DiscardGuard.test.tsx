import {StackActions} from '@react-navigation/native';
import {screen} from '@testing-library/react-native';
import {Stack, useAppNavigation} from '../navigation/stack';
import {renderComponent} from '../testing/renderApp';
import {Button} from './Button';
import {DiscardGuard} from './DiscardGuard';

function FirstScreen() {
  const navigation = useAppNavigation();
  return (
    <Button label="Edit" onPress={() => navigation.navigate('Settings')} />
  );
}

function FormScreen({isDirty}: {isDirty: boolean}) {
  const navigation = useAppNavigation();
  return (
    <>
      <Button label="Back" onPress={navigation.goBack} />
      {/* The native stack reports the iOS back swipe with this action. */}
      <Button
        label="Swipe"
        onPress={() => navigation.dispatch(StackActions.pop())}
      />
      <Button label="Save" onPress={() => navigation.popTo('Tabs')} />
      <DiscardGuard isDirty={isDirty} />
    </>
  );
}

async function renderForm({isDirty}: {isDirty: boolean}) {
  const {user} = await renderComponent(
    <Stack.Navigator>
      <Stack.Screen name="Tabs" component={FirstScreen} />
      <Stack.Screen name="Settings">
        {() => <FormScreen isDirty={isDirty} />}
      </Stack.Screen>
    </Stack.Navigator>,
  );
  const pressButton = (name: string) =>
    user.press(screen.getByRole('button', {name}));
  await pressButton('Edit');
  return pressButton;
}

test.each(['Back', 'Swipe'])(
  '%s asks before discarding input',
  async action => {
    const pressButton = await renderForm({isDirty: true});

    await pressButton(action);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  },
);

test('Keep editing stays on the form', async () => {
  const pressButton = await renderForm({isDirty: true});
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByText('Save')).toBeOnTheScreen();
});

test('Discard closes the form', async () => {
  const pressButton = await renderForm({isDirty: true});
  await pressButton('Back');

  await pressButton('Discard');

  expect(screen.queryByText('Save')).toBeNull();
});

test('a save closes the form without asking', async () => {
  const pressButton = await renderForm({isDirty: true});

  await pressButton('Save');

  expect(screen.queryByText('Save')).toBeNull();
});

test('an unchanged form closes without asking', async () => {
  const pressButton = await renderForm({isDirty: false});

  await pressButton('Back');

  expect(screen.queryByText('Save')).toBeNull();
});
