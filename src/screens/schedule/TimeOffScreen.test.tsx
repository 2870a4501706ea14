import {screen} from '@testing-library/react-native';
import {buildProvider} from '../../../dev/fakeApi';
import type {BlockedDateInput, HolidayList} from '../../api';
import {pickDateOrTime, pressControl} from '../../testing/controls';
import {renderApp} from '../../testing/renderApp';
import {createPractice} from './testing/practice';

async function renderTimeOff(existing?: BlockedDateInput) {
  const provider = buildProvider();
  const practice = createPractice(provider);
  if (existing) {
    practice.blockedDates.push({
      ...existing,
      id: 'existing',
      providerId: provider.id,
    });
  }
  practice.fakeApi.on<HolidayList>('GET /holidays', () => ({
    items: [
      {date: '2099-02-17', key: 'independenceDay'},
      {date: '2099-04-09', key: 'constitutionDay'},
      {date: '2099-05-01', key: 'labourDay'},
    ],
    nextPage: null,
  }));
  const {fakeApi} = await renderApp({
    ...practice,
    route: {name: 'TimeOff', params: {providerId: provider.id}},
  });
  return {
    fakeApi,
    getSentBody: () =>
      fakeApi.listRequests('POST /providers/:id/blocked-dates')[0]?.body,
  };
}

test('sends the picked dates of a range unchanged', async () => {
  const {getSentBody} = await renderTimeOff();

  await pressControl('button', 'Add time off');
  await pickDateOrTime(/^First day/, '2099-06-15');
  await pickDateOrTime(/^Last day/, '2099-06-20');
  await pressControl('button', 'Block this time');

  expect(await screen.findByText('15–20 June 2099')).toBeOnTheScreen();
  expect(getSentBody()).toEqual({
    items: [{fromDate: '2099-06-15', toDate: '2099-06-20', reason: ''}],
  });
});

test('blocks part of a day', async () => {
  await renderTimeOff();

  await pressControl('button', 'Add time off');
  await pressControl('switch', /All day/);
  await pickDateOrTime(/^Time off, until/, '14:30');
  await pressControl('button', 'Block this time');

  expect(await screen.findByText('12:00–14:30')).toBeOnTheScreen();
});

test('asks before leaving an edited form', async () => {
  await renderTimeOff();

  await pressControl('button', 'Add time off');
  await pickDateOrTime(/^First day/, '2099-06-15');
  await pressControl('button', 'Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a save that ends after the user left does not navigate', async () => {
  const {fakeApi} = await renderTimeOff();
  const release = fakeApi.hold('POST /providers/:id/blocked-dates');
  await pressControl('button', 'Add time off');
  await pressControl('button', 'Block this time');
  await pressControl('button', 'Back');
  await pressControl('button', 'Back');

  release();
  await screen.findByText('Schedule saved');

  expect(screen.getByRole('tab', {name: 'Account'})).toBeSelected();
});

test('removes time off after confirmation', async () => {
  await renderTimeOff({fromDate: '2099-06-15', toDate: '2099-06-15'});

  await pressControl('button', 'Remove time off, 15 June 2099');
  await pressControl('button', 'Remove');

  expect(await screen.findByText('No time off planned')).toBeOnTheScreen();
});

test('blocks the holidays that are ticked and not blocked yet', async () => {
  const {getSentBody} = await renderTimeOff({
    fromDate: '2099-02-15',
    toDate: '2099-02-20',
  });

  await pressControl('button', /Public holidays/);
  await pressControl('checkbox', /Labour Day/);
  await pressControl('button', 'Block 1 day');
  await screen.findByText('Schedule saved');

  expect(getSentBody()).toEqual({
    items: [
      {
        fromDate: '2099-04-09',
        toDate: '2099-04-09',
        reason: 'Constitution Day',
      },
    ],
  });
});
