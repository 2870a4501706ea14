import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {api, type Booking} from '../../api';
import {Button, Card, Icon, showToast, SwitchRow, Text} from '../../components';
import {useFormat} from '../../i18n/format';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useAppDispatch, useIsOnline} from '../../store/hooks';
import {createStyles, radii, spacing} from '../../theme';
import {LateSlotNotice} from '../booking/LateSlotNotice';

/** Offers the earlier time of an alert; one tap moves the booking there. */
export function EarlierSlotOffer({
  booking: {id, earlierSlotStart},
}: {
  booking: Booking;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDateTime} = useFormat();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const [rescheduleBooking, {isLoading}] = api.useRescheduleBookingMutation();
  if (!earlierSlotStart) {
    return null;
  }

  // A toast reports a failure too, since losing the slot removes this offer.
  async function moveBooking(start: string) {
    const {error} = await rescheduleBooking({id, rescheduleInput: {start}});
    if (error) {
      showToast(getErrorMessage(error), 'warning');
    } else {
      showToast(t('booking.reschedule.done', {time: formatDateTime(start)}));
    }
  }

  return (
    <View style={styles.offer}>
      <View style={styles.row}>
        <Icon name="clock-fast" size={24} />
        <View style={styles.texts}>
          <Text variant="small" color="link">
            {t('appointments.earlierSlot.offer')}
          </Text>
          <Text weight="bold" color="link">
            {formatDateTime(earlierSlotStart)}
          </Text>
        </View>
      </View>
      <LateSlotNotice start={earlierSlotStart} />
      <Button
        compact
        label={t('appointments.earlierSlot.move')}
        loading={isLoading}
        disabled={!isOnline}
        onPress={() => moveBooking(earlierSlotStart)}
      />
    </View>
  );
}

export function EarlierSlotSwitch({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const dispatch = useAppDispatch();
  const [setAlert, {originalArgs, isLoading}] =
    api.useSetEarlierSlotAlertMutation();
  const requestedValue = isLoading
    ? originalArgs?.earlierSlotAlertInput.enabled
    : undefined;

  async function changeAlert(enabled: boolean) {
    const {data, error} = await setAlert({
      id: booking.id,
      earlierSlotAlertInput: {enabled},
    });
    if (data) {
      dispatch(
        api.util.updateQueryData('getBooking', {id: data.id}, () => data),
      );
    } else {
      showToast(getErrorMessage(error), 'warning');
    }
  }

  return (
    <Card list>
      <SwitchRow
        icon="bell-ring-outline"
        title={t('appointments.earlierSlot.toggle')}
        description={t('appointments.earlierSlot.toggleHint')}
        value={requestedValue ?? booking.earlierSlotAlert}
        disabled={!isOnline}
        onChange={changeAlert}
      />
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  offer: {
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  texts: {flex: 1},
}));
