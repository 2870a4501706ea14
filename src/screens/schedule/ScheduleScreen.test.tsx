import {act, screen, waitFor} from '@testing-library/react-native';
import {buildProvider} from '../../../dev/fakeApi';
import {
  buildBooking,
  buildRequest,
  getInstant,
} from '../../../dev/fakeApi/appointmentBuilders';
import {signedOut} from '../../store/actions';
import {selectScheduleDraft} from '../../store/scheduleDraftsSlice';
import {membershipSelected} from '../../store/sessionSlice';
import {pickDateOrTime, pressControl} from '../../testing/controls';
import {pickOption, renderApp} from '../../testing/renderApp';
import {buildClinicWithProfessional, createPractice} from './testing/practice';

const monday = {weekday: 1, start: '09:00', end: '17:00'};

async function renderSchedule() {
  const provider = buildProvider({weeklyHours: [monday]});
  const practice = createPractice(provider);
  const context = await renderApp({...practice, tab: 'Schedule'});
  return {
    ...context,
    provider,
    memberships: practice.session.memberships,
    getSaved: () => practice.schedules.get(provider.id),
  };
}

async function saveSchedule() {
  await pressControl('button', 'Save changes');
  await screen.findByText('Schedule saved');
}

test('saves the toggles and the slot length', async () => {
  const {getSaved} = await renderSchedule();

  await pressControl('switch', /Online bookings/);
  await pickOption('Slot length', '20');
  await saveSchedule();

  expect(getSaved()).toMatchObject({
    bookingsEnabled: false,
    requestsEnabled: true,
    slotMinutes: 20,
  });
});

test('saves a second interval on one day', async () => {
  const {getSaved} = await renderSchedule();

  await pressControl('button', 'Add hours, Monday');
  await saveSchedule();

  expect(getSaved()?.weeklyHours).toEqual([
    monday,
    {weekday: 1, start: '18:00', end: '20:00'},
  ]);
});

test('saves an end at midnight as 24:00', async () => {
  const {getSaved} = await renderSchedule();

  await pickDateOrTime('Monday, until: 17:00', '00:00');
  await saveSchedule();

  expect(getSaved()?.weeklyHours).toEqual([{...monday, end: '24:00'}]);
});

test('an edit that is undone leaves nothing to save', async () => {
  await renderSchedule();

  await pressControl('switch', 'Tuesday');
  await pressControl('switch', 'Tuesday');

  expect(screen.queryByRole('button', {name: 'Save changes'})).toBeNull();
});

test('names the day whose hours the server refuses', async () => {
  const {fakeApi} = await renderSchedule();
  fakeApi.fail(
    'POST /providers/:id/schedule/affected-bookings',
    422,
    'validation_failed',
    [{field: 'weeklyHours.1.start', code: 'overlapping'}],
  );

  await pressControl('switch', 'Tuesday');
  await pressControl('button', 'Save changes');

  expect(
    await screen.findByText('Tuesday: check the hours.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('These hours overlap.')).toBeOnTheScreen();
});

test('a failed save keeps the draft', async () => {
  const {fakeApi} = await renderSchedule();
  fakeApi.fail('PUT /providers/:id/schedule', 500, 'internal_error');

  await pressControl('switch', 'Tuesday');
  await pressControl('button', 'Save changes');

  expect(await screen.findByText(/having a problem/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: 'Tuesday'})).toBeChecked();
});

test('an edit made during a save stays unsaved', async () => {
  const {fakeApi} = await renderSchedule();
  const release = fakeApi.hold('PUT /providers/:id/schedule');
  await pressControl('switch', 'Tuesday');
  await pressControl('button', 'Save changes');

  await pressControl('switch', 'Friday');
  release();
  await screen.findByText('Schedule saved');

  expect(screen.getByRole('switch', {name: 'Friday'})).toBeChecked();
  expect(screen.getByRole('button', {name: 'Save changes'})).toBeEnabled();
});

test('a draft survives a switch to another profile and back', async () => {
  const {store, memberships} = await renderSchedule();
  await pressControl('switch', 'Tuesday');

  // The patient comes first, then the professional.
  for (const {id} of memberships) {
    await act(async () => store.dispatch(membershipSelected(id)));
  }
  await pressControl('tab', 'Schedule');

  expect(await screen.findByRole('switch', {name: 'Tuesday'})).toBeChecked();
});

test('signing out drops a draft', async () => {
  const {store, provider} = await renderSchedule();
  await pressControl('switch', 'Tuesday');

  await act(async () => store.dispatch(signedOut()));

  expect(selectScheduleDraft(store.getState(), provider.id)).toBeUndefined();
});

test('cancels an affected accepted request with the note', async () => {
  const {fakeApi, provider, user} = await renderSchedule();
  fakeApi.state.requests.push(
    buildRequest(provider, undefined, {proposedStart: getInstant(2, '10:00')}),
  );
  await pressControl('switch', 'Monday');
  await pressControl('button', 'Save changes');

  await pressControl('checkbox', /Faton Shala/);
  await user.paste(screen.getByLabelText('Note to the patients'), 'Closed');
  await pressControl('button', 'Save and cancel 1 appointment');
  await screen.findByText('Schedule saved');

  expect(fakeApi.state.requests).toMatchObject([
    {status: 'cancelled', providerNote: 'Closed'},
  ]);
});

test('asks before a manager leaves a calendar with unsaved changes', async () => {
  await renderApp({
    ...createPractice(...buildClinicWithProfessional()),
    tab: 'Schedule',
  });

  await pressControl('switch', 'Sunday');
  await pressControl('radio', 'Dr. Arta Krasniqi');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a manager saves the schedule of the chosen professional', async () => {
  const [clinic, professional] = buildClinicWithProfessional();
  const practice = createPractice(clinic, professional);
  await renderApp({...practice, tab: 'Schedule'});

  await pressControl('radio', professional.name);
  await pressControl('switch', /Online bookings/);
  await saveSchedule();

  expect(practice.schedules.get(professional.id)?.bookingsEnabled).toBe(false);
  expect(practice.schedules.get(clinic.id)?.bookingsEnabled).toBe(true);
});

describe('with affected bookings', () => {
  async function reviewChange() {
    const context = await renderSchedule();
    context.fakeApi.state.bookings.push(
      buildBooking(context.provider, undefined, {
        patientName: 'Faton Shala',
        contactPhone: '+38349123456',
      }),
      buildBooking(context.provider, undefined, {
        patientName: 'Mira Hoti',
        start: getInstant(2, '10:00'),
      }),
    );
    await pressControl('switch', 'Monday');
    await pressControl('button', 'Save changes');
    await screen.findByText('2 appointments are affected');
    return {
      ...context,
      listStatuses: () =>
        context.fakeApi.state.bookings.map(({status}) => status),
    };
  }

  test('saves nothing before the user has seen them', async () => {
    const {getSaved} = await reviewChange();

    expect(getSaved()?.weeklyHours).toEqual([monday]);
  });

  test('keeps them unless they are ticked', async () => {
    const {listStatuses} = await reviewChange();

    await pressControl('button', 'Save and keep them');
    await screen.findByText('Schedule saved');

    expect(listStatuses()).toEqual(['confirmed', 'confirmed']);
  });

  test('cancelling one needs a note', async () => {
    await reviewChange();

    await pressControl('checkbox', /Faton Shala/);
    await pressControl('button', 'Save and cancel 1 appointment');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });

  test('cancels only the ticked one and offers the call', async () => {
    const {user, listStatuses} = await reviewChange();

    await pressControl('checkbox', /Faton Shala/);
    await user.paste(screen.getByLabelText('Note to the patients'), 'Closed');
    await pressControl('button', 'Save and cancel 1 appointment');

    expect(
      await screen.findByRole('button', {name: 'Call Faton Shala'}),
    ).toBeOnTheScreen();
    expect(listStatuses()).toEqual(['cancelledByProvider', 'confirmed']);
  });

  test('going back and saving again keeps the note', async () => {
    const {user} = await reviewChange();
    await pressControl('button', 'Select all');
    await user.paste(screen.getByLabelText('Note to the patients'), 'Closed');

    await pressControl('button', 'Back');
    await waitFor(() =>
      expect(screen.queryByText('2 appointments are affected')).toBeNull(),
    );
    await pressControl('button', 'Save changes');
    await pressControl('button', 'Select all');

    expect(screen.getByDisplayValue('Closed')).toBeOnTheScreen();
  });

  test('says that the schedule is saved when a cancellation fails', async () => {
    const {user, fakeApi} = await reviewChange();
    fakeApi.fail('PATCH /bookings/:id/cancel', 500, 'internal_error');

    await pressControl('button', 'Select all');
    await user.paste(screen.getByLabelText('Note to the patients'), 'Closed');
    await pressControl('button', 'Save and cancel 2 appointments');

    expect(
      await screen.findByText(/saved, but these appointments still stand/),
    ).toBeOnTheScreen();
  });
});
