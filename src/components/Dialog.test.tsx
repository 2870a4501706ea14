import {fireEvent, screen} from '@testing-library/react-native';
import {renderComponent} from '../testing/renderApp';
import {Dialog, type DialogProps} from './Dialog';

async function renderDialog(props: Partial<DialogProps> = {}) {
  const onCancel = jest.fn();
  await renderComponent(
    <Dialog
      icon="logout"
      title="Sign out?"
      confirmLabel="Sign out"
      onConfirm={jest.fn()}
      onCancel={onCancel}
      {...props}
    />,
  );
  return {onCancel};
}

const pressAndroidBack = () =>
  fireEvent(screen.getByText('Sign out?'), 'requestClose');

test('Android back cancels', async () => {
  const {onCancel} = await renderDialog();

  pressAndroidBack();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('Android back is ignored while submitting', async () => {
  const {onCancel} = await renderDialog({isSubmitting: true});

  pressAndroidBack();

  expect(onCancel).not.toHaveBeenCalled();
});

test('shows the error of its mutation', async () => {
  await renderDialog({error: {code: 'offline', fieldErrors: []}});

  expect(screen.getByText('Needs internet')).toBeOnTheScreen();
});
