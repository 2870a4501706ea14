import {screen, within} from '@testing-library/react-native';
import {buildProvider, buildSession} from '../../../dev/fakeApi';
import {renderApp, renderComponent} from '../../testing/renderApp';
import {ProfileSwitcherSheet} from './ProfileSwitcherSheet';

const clinic = buildProvider({kind: 'clinic', name: 'Klinika Ulpiana'});

test('a guest who adds a profile is asked to sign in', async () => {
  const {user} = await renderApp({tab: 'Account'});

  await user.press(screen.getByRole('button', {name: /Add clinic profile/}));

  expect(
    await screen.findByText('to list your practice on Vizita'),
  ).toBeOnTheScreen();
});

test('picking the clinic shows the Inbox and Schedule tabs', async () => {
  const {user} = await renderApp({
    tab: 'Account',
    session: buildSession({}, [clinic]),
  });

  await user.press(screen.getByRole('radio', {name: /Klinika Ulpiana/}));

  expect(screen.getByRole('tab', {name: 'Inbox'})).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: 'Schedule'})).toBeOnTheScreen();
});

test('a manager is offered the public profile and the team', async () => {
  await renderApp({
    tab: 'Account',
    session: buildSession({}, [clinic]),
    role: 'clinicManager',
  });

  expect(
    screen.getByRole('button', {name: /Public profile/}),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /Team/})).toBeOnTheScreen();
});

test('the stored profiles show while offline', async () => {
  await renderApp({
    tab: 'Account',
    session: buildSession({}, [clinic]),
    device: {isOnline: false},
  });

  expect(
    screen.getByRole('radio', {name: /Klinika Ulpiana/}),
  ).toBeOnTheScreen();
});

describe('the switcher', () => {
  test('marks a profile that is in review', async () => {
    const session = buildSession({}, [{...clinic, status: 'pending'}]);

    await renderComponent(<ProfileSwitcherSheet isOpen onClose={jest.fn()} />, {
      session,
    });

    const row = screen.getByRole('radio', {name: /Klinika Ulpiana/});
    expect(within(row).getByText('In review')).toBeOnTheScreen();
  });

  test('closes after a choice', async () => {
    const onClose = jest.fn();
    const {user} = await renderComponent(
      <ProfileSwitcherSheet isOpen onClose={onClose} />,
      {
        session: buildSession({}, [clinic]),
      },
    );

    await user.press(screen.getByRole('radio', {name: /Klinika Ulpiana/}));

    expect(onClose).toHaveBeenCalled();
  });
});
