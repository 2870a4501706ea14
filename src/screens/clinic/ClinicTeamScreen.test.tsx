import {act, screen, waitFor} from '@testing-library/react-native';
import {
  buildProvider,
  buildSession,
  createFakeApi,
  toProviderSummary,
} from '../../../dev/fakeApi';
import type {ClinicTeam} from '../../api';
import {renderApp} from '../../testing/renderApp';

const clinic = buildProvider({kind: 'clinic', name: 'Klinika Dardania'});
const doctor = buildProvider({name: 'Dr. Ilir Berisha'});

const listDoctor = (hasOwner: boolean): Partial<ClinicTeam> => ({
  professionals: [
    {provider: toProviderSummary(doctor), reviewState: 'published', hasOwner},
  ],
});

async function renderTeam(fields: Partial<ClinicTeam> = {}) {
  const session = buildSession({}, [clinic]);
  const fakeApi = createFakeApi({providers: [clinic, doctor]});
  const team: ClinicTeam = {
    professionals: [],
    invitations: [],
    managers: session.memberships.slice(1).map(({id}) => ({
      membershipId: id,
      displayName: 'Liridona Morina',
      email: 'liridona@example.com',
    })),
    ...fields,
  };
  fakeApi.on('GET /clinics/:id/team', () => team);
  fakeApi.on('POST /clinics/:id/invitations', () => ({}));
  const context = await renderApp({
    fakeApi,
    session,
    role: 'clinicManager',
    route: {name: 'ClinicTeam'},
  });
  const press = async (name: string | RegExp) =>
    context.user.press(await screen.findByRole('button', {name}));
  const listInvitationBodies = () =>
    fakeApi.listRequests('POST /clinics/:id/invitations').map(({body}) => body);
  return {...context, session, team, press, listInvitationBodies};
}

async function openManagerInvitation() {
  const context = await renderTeam();
  await context.press(/Invite a manager/);
  const field = screen.getByLabelText('Email address');
  await context.user.paste(field, 'ana@example.com');
  return context;
}

test('marks a professional without an account', async () => {
  await renderTeam(listDoctor(false));

  expect(await screen.findByText(/No account/)).toBeVisible();
});

test('invites a professional from the directory', async () => {
  const {press, listInvitationBodies} = await renderTeam();
  await press(/Invite a professional/);

  await press(/Dr. Ilir Berisha/);
  await press('Invite');

  expect(listInvitationBodies()).toEqual([
    {kind: 'link', providerId: doctor.id},
  ]);
});

test('explains that a listing without an owner cannot be invited', async () => {
  const {press, fakeApi} = await renderTeam();
  fakeApi.fail('POST /clinics/:id/invitations', 422, 'validation_failed', [
    {field: 'providerId', code: 'invalid'},
  ]);
  await press(/Invite a professional/);

  await press(/Dr. Ilir Berisha/);
  await press('Invite');

  expect(await screen.findByText(/Nobody manages this profile/)).toBeVisible();
});

test('invites a manager by email', async () => {
  const {press, listInvitationBodies} = await openManagerInvitation();

  await press('Send invitation');

  expect(listInvitationBodies()).toEqual([
    {kind: 'manager', email: 'ana@example.com'},
  ]);
});

test('keeps the email when the invitation is refused', async () => {
  const {press, fakeApi} = await openManagerInvitation();
  fakeApi.fail('POST /clinics/:id/invitations', 409, 'already_member');

  await press('Send invitation');

  expect(await screen.findByText(/already has access/)).toBeVisible();
  expect(screen.getByDisplayValue('ana@example.com')).toBeVisible();
});

test('hands a profile without an account over by email', async () => {
  const {press, user, listInvitationBodies} = await renderTeam(
    listDoctor(false),
  );
  await press(/Dr. Ilir Berisha/);
  await press(/Hand over the profile/);

  await user.paste(screen.getByLabelText('Email address'), 'ilir@example.com');
  await press('Send invitation');

  expect(listInvitationBodies()).toEqual([
    {kind: 'ownership', providerId: doctor.id, email: 'ilir@example.com'},
  ]);
});

test('warns that removing a profile without an account cancels its appointments', async () => {
  const {press} = await renderTeam(listDoctor(false));
  await press(/Dr. Ilir Berisha/);

  await press(/Remove from the clinic/);

  expect(screen.getByText(/future appointments are cancelled/)).toBeVisible();
});

test('returns to the team after removing a professional', async () => {
  const {press, fakeApi, team} = await renderTeam(listDoctor(true));
  fakeApi.on('DELETE /providers/:id/clinic', () => team.professionals.pop());
  await press(/Dr. Ilir Berisha/);
  await press(/Remove from the clinic/);

  await press('Remove');

  expect(await screen.findByText(/Add the people who work here/)).toBeVisible();
});

test('withdraws an invitation', async () => {
  const {press, fakeApi, team} = await renderTeam({
    invitations: [
      {id: 'i1', kind: 'manager', email: 'ana@example.com', createdAt: ''},
    ],
  });
  fakeApi.on('DELETE /invitations/i1', () => team.invitations.pop());
  await press('Withdraw the invitation to ana@example.com');

  await press('Withdraw');

  await waitFor(() => expect(screen.queryByText('ana@example.com')).toBeNull());
});

test('tells the last manager why they cannot leave', async () => {
  const {press, fakeApi} = await renderTeam();
  fakeApi.fail('DELETE /clinics/:id/managers/:other', 422, 'last_manager');
  await press('Leave the clinic');

  await press('Leave');

  expect(await screen.findByText(/needs a manager/)).toBeVisible();
});

test('closes the team after leaving the clinic', async () => {
  const {press, fakeApi, session} = await renderTeam();
  fakeApi.on('DELETE /clinics/:id/managers/:other', () =>
    session.memberships.pop(),
  );
  await press('Leave the clinic');

  await press('Leave');

  expect(await screen.findByRole('tab', {name: 'Appointments'})).toBeVisible();
});

test('disables changes while offline', async () => {
  const {controls} = await renderTeam();
  const row = await screen.findByRole('button', {name: /Invite a manager/});

  act(() => controls.setState({isOnline: false}));

  expect(row).toBeDisabled();
});
