import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar, Text} from '../../components';
import {spacing} from '../../theme';
import {useAppointmentNames, type Appointment} from './useAppointmentNames';

interface PatientHeadingProps {
  appointment: Appointment;
  description: string;
  badge: ReactNode;
}

/** The visitor's avatar and name. The badge moves under them when the line is full. */
export function PatientHeading({
  appointment,
  description,
  badge,
}: PatientHeadingProps) {
  const {getVisitorName, describeArranger} = useAppointmentNames();
  const name = getVisitorName(appointment);
  const arranger = describeArranger(appointment);
  return (
    <View accessible style={styles.row}>
      <Avatar name={name} size={44} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text weight="bold">{name}</Text>
          {arranger ? (
            <Text variant="small" color="secondary">
              {arranger}
            </Text>
          ) : null}
          <Text variant="small" color="secondary">
            {description}
          </Text>
        </View>
        {badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tiny,
  },
  texts: {maxWidth: '100%'},
});
