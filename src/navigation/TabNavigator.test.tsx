import {screen} from '@testing-library/react-native';
import {buildProvider, buildSession} from '../../dev/fakeApi';
import {renderApp} from '../testing/renderApp';

const findTab = (name: string | RegExp) => screen.queryByRole('tab', {name});

test('a guest has the patient tabs', async () => {
  await renderApp();

  expect(findTab('Appointments')).toBeOnTheScreen();
  expect(findTab('Inbox')).toBeNull();
});

test('a clinic manager has Inbox and Schedule instead of Appointments', async () => {
  const session = buildSession({}, [buildProvider({kind: 'clinic'})]);

  await renderApp({session, role: 'clinicManager'});

  expect(findTab('Inbox')).toBeOnTheScreen();
  expect(findTab('Schedule')).toBeOnTheScreen();
  expect(findTab('Appointments')).toBeNull();
});

test('the tabs are in Albanian on a device in an unsupported language', async () => {
  await renderApp({device: {languages: ['de']}});

  expect(findTab('Terminet')).toBeOnTheScreen();
});
