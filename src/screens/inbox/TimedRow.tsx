import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AppointmentRequest, Booking} from '../../api';
import {Badge, Icon, Text, Touchable} from '../../components';
import {useAppNavigation} from '../../navigation/stack';
import {minTouchSize, spacing, useTheme, type Colors} from '../../theme';
import {toLocalTime} from '../../utils/time';
import {useAppointmentNames} from './useAppointmentNames';

interface TimedRowProps {
  start: string;
  end: string;
  dividerColor: keyof Colors;
  title: string;
  /** One line each; absent ones are skipped. */
  details: (string | undefined)[];
  badge?: ReactNode;
  trailing?: ReactNode;
}

/** A start over an end, a coloured divider, then what fills that time. */
export function TimedRow({
  start,
  end,
  dividerColor,
  title,
  details,
  badge,
  trailing,
}: TimedRowProps) {
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.times}>
        <Text weight="bold">{toLocalTime(start)}</Text>
        <Text variant="small" color="secondary">
          {toLocalTime(end)}
        </Text>
      </View>
      <View style={[styles.divider, {backgroundColor: colors[dividerColor]}]} />
      <View style={styles.texts}>
        <Text weight="bold">{title}</Text>
        {details.filter(Boolean).map((line, index) => (
          <Text key={index} variant="small" color="secondary" numberOfLines={2}>
            {line}
          </Text>
        ))}
        {badge && <View style={styles.badge}>{badge}</View>}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const chevron = <Icon name="chevron-right" size={24} color="secondary" />;

export function BookingRow({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {getVisitorName, describeArranger, findCalendarName} =
    useAppointmentNames();
  return (
    <Touchable
      role="button"
      onPress={() =>
        navigation.navigate('StaffBookingDetail', {bookingId: booking.id})
      }>
      <TimedRow
        start={booking.start}
        end={booking.end}
        dividerColor={booking.status === 'confirmed' ? 'accent' : 'border'}
        title={getVisitorName(booking)}
        details={[
          booking.serviceName ?? t(`inbox.sources.${booking.source}`),
          describeArranger(booking),
          findCalendarName(booking),
        ]}
        trailing={chevron}
      />
    </Touchable>
  );
}

interface AcceptedRequestRowProps {
  request: AppointmentRequest;
  start: string;
  end: string;
}

export function AcceptedRequestRow({
  request,
  start,
  end,
}: AcceptedRequestRowProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {getVisitorName, describeArranger, findCalendarName} =
    useAppointmentNames();
  return (
    <Touchable
      role="button"
      onPress={() =>
        navigation.navigate('StaffRequestDetail', {requestId: request.id})
      }>
      <TimedRow
        start={start}
        end={end}
        dividerColor={request.hasOverlap ? 'warning' : 'accent'}
        title={getVisitorName(request)}
        details={[
          t('inbox.agenda.acceptedRequest'),
          describeArranger(request),
          findCalendarName(request),
        ]}
        badge={
          request.hasOverlap && (
            <Badge tone="warning" label={t('inbox.agenda.overlaps')} />
          )
        }
        trailing={chevron}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: minTouchSize, flexDirection: 'row', gap: spacing.gap},
  times: {minWidth: 44, alignItems: 'flex-end'},
  divider: {width: 3, borderRadius: 2},
  texts: {flex: 1},
  badge: {marginTop: spacing.tiny},
  trailing: {alignSelf: 'center'},
});
