import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {renderComponent} from '../testing/renderApp';
import {TextField} from './TextField';

test('counts an emoji as one character, like the server', async () => {
  await renderComponent(
    <TextField label="Note" value="ë🦷" characterLimit={300} />,
  );

  expect(screen.getByText('2/300')).toBeOnTheScreen();
});

test('announces its error', async () => {
  await renderComponent(<TextField label="Name" error="Fill this in." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Fill this in.',
  );
});

test('Show password reveals the text', async () => {
  const {user} = await renderComponent(
    <TextField label="Password" secureTextEntry />,
  );

  await user.press(screen.getByRole('button', {name: 'Show password'}));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});
