import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {api} from '../../api';
import {
  Button,
  CardListSkeleton,
  IconTile,
  QueryContent,
  Screen,
  ScrollContent,
  Text,
} from '../../components';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {ScreenProps} from '../../navigation/types';
import {ReminderPermissionCard} from '../../reminders';
import {spacing, useTheme} from '../../theme';
import {CancellationDeadline} from '../appointments/CancellationDeadline';
import {BookingSummary} from './BookingSummary';

export function BookingSuccessScreen({
  navigation,
  route,
}: ScreenProps<'BookingSuccess'>) {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const {isDark} = useTheme();
  const isFocused = useIsFocused();
  const query = api.useGetBookingQuery({id: route.params.bookingId});
  useAnnouncement(t('booking.success.title'));

  const openAppointments = () =>
    navigation.popTo('Tabs', {
      screen: 'Appointments',
      params: {list: 'bookings'},
    });

  return (
    <Screen
      header={<View style={{height: top}} />}
      footer={
        <Button
          label={t('booking.success.viewAppointments')}
          onPress={openAppointments}
        />
      }>
      {/* No primary-coloured header lies behind the status bar here. */}
      {isFocused && !isDark && <StatusBar barStyle="dark-content" />}
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <IconTile round size={96} icon="check-bold" tone="success" />
          <Text centered role="heading" variant="display">
            {t('booking.success.title')}
          </Text>
          <Text centered color="secondary">
            {t('booking.success.message')}
          </Text>
        </View>
        <QueryContent query={query} skeleton={<CardListSkeleton count={1} />}>
          {booking => (
            <>
              <BookingSummary withLinks booking={booking} />
              <CancellationDeadline
                centered
                cancellableUntil={booking.cancellableUntil}
              />
            </>
          )}
        </QueryContent>
        <ReminderPermissionCard />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
  heading: {alignItems: 'center', gap: spacing.gap, paddingBottom: spacing.gap},
});
