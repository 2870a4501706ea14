import {act, screen} from '@testing-library/react-native';
import {
  buildProvider,
  buildSession,
  createFakeApi,
  toProviderSummary,
} from '../../../dev/fakeApi';
import {serveInvitations} from '../../../dev/fakeApi/notificationRoutes';
import type {Invitation} from '../../api';
import {signedIn} from '../../store/actions';
import {renderApp, renderComponent} from '../../testing/renderApp';
import {ClinicLinkCard} from './ClinicLinkCard';

const doctor = buildProvider();
const clinic = toProviderSummary(
  buildProvider({kind: 'clinic', name: 'Klinika Dardania'}),
);

function createApiWithInvitation(fields: Partial<Invitation> = {}) {
  const fakeApi = createFakeApi();
  const provider = toProviderSummary(doctor);
  serveInvitations(fakeApi, [
    {id: 'i1', kind: 'link', clinic, provider, createdAt: '', ...fields},
  ]);
  return fakeApi;
}

const renderInvitation = (fields?: Partial<Invitation>) =>
  renderApp({
    fakeApi: createApiWithInvitation(fields),
    session: buildSession({}, [doctor]),
    route: {name: 'Invitations'},
  });

async function signIn({fakeApi, store}: Awaited<ReturnType<typeof renderApp>>) {
  const session = buildSession();
  fakeApi.state.sessions.push(session);
  await act(async () => store.dispatch(signedIn(session)));
}

test('says what the clinic will see before the link is accepted', async () => {
  await renderInvitation();

  expect(
    await screen.findByText(/patients’ names, phones and notes/),
  ).toBeVisible();
});

test('warns about a clinic that is not reviewed', async () => {
  await renderInvitation({clinic: {...clinic, status: 'pending'}});

  expect(await screen.findByText(/has not verified this clinic/)).toBeVisible();
});

test('offers an imported listing to its owner', async () => {
  await renderInvitation({kind: 'ownership', clinic: undefined});

  expect(await screen.findByText(/Is it yours\?/)).toBeVisible();
});

test('accepts an invitation', async () => {
  const {user, fakeApi} = await renderInvitation();

  await user.press(await screen.findByRole('button', {name: 'Accept'}));

  expect(fakeApi.listRequests('PATCH /invitations/i1/accept')).toHaveLength(1);
});

test('shows why accepting failed', async () => {
  const {user, fakeApi} = await renderInvitation();
  fakeApi.fail('PATCH /invitations/:id/accept', 409, 'already_linked');

  await user.press(await screen.findByRole('button', {name: 'Accept'}));

  expect(await screen.findByText(/already linked to a clinic/)).toBeVisible();
});

test('asks before declining', async () => {
  const {user, fakeApi} = await renderInvitation();

  await user.press(await screen.findByRole('button', {name: 'Decline'}));

  expect(screen.getByText('Decline the invitation?')).toBeVisible();
  expect(fakeApi.listRequests('PATCH /invitations/i1/decline')).toEqual([]);
});

test('offers open invitations after a sign-in', async () => {
  const fakeApi = createApiWithInvitation();

  await signIn(await renderApp({fakeApi, tab: 'Account'}));

  expect(await screen.findByText('Klinika Dardania')).toBeVisible();
});

test('holds the offer until the user is back on the tabs', async () => {
  const fakeApi = createApiWithInvitation();
  const context = await renderApp({fakeApi, route: {name: 'Settings'}});
  await signIn(context);
  expect(screen.queryByText('Klinika Dardania')).toBeNull();

  await context.user.press(screen.getByRole('button', {name: 'Back'}));

  expect(await screen.findByText('Klinika Dardania')).toBeVisible();
});

test('lets a professional leave their clinic', async () => {
  const {user, fakeApi} = await renderComponent(
    <ClinicLinkCard provider={{...doctor, clinic}} />,
    {session: buildSession({}, [doctor]), role: 'professional'},
  );
  await user.press(screen.getByRole('button', {name: 'Leave the clinic'}));

  await user.press(screen.getByRole('button', {name: 'Leave'}));

  expect(
    fakeApi.listRequests(`DELETE /providers/${doctor.id}/clinic`),
  ).toHaveLength(1);
});
