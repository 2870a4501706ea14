import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ListRow, Text} from '../../components';
import {useFormat} from '../../i18n/format';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {toggleItem} from '../../utils/toggleItem';
import {CallPatientButton} from '../inbox/CallPatientButton';
import {useAppointmentNames} from '../inbox/useAppointmentNames';
import {CheckboxRow} from './CheckboxRow';
import type {AffectedAppointment} from './useAffectedAppointments';

function useRowTexts() {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const {getVisitorName} = useAppointmentNames();
  return (appointment: AffectedAppointment) => ({
    title: getVisitorName(appointment),
    description: joinDetails(
      formatDateTime(appointment.start),
      appointment.kind === 'request' && t('inbox.agenda.acceptedRequest'),
    ),
  });
}

interface ChecklistProps {
  appointments: AffectedAppointment[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function Checklist({
  appointments,
  selectedIds,
  onChange,
}: ChecklistProps) {
  const {t} = useTranslation();
  const getRowTexts = useRowTexts();
  const unselectedIds = appointments
    .map(({id}) => id)
    .filter(id => !selectedIds.includes(id));
  return (
    <View style={styles.list}>
      <Text variant="small" color="secondary">
        {t('schedule.affected.hint')}
      </Text>
      {appointments.map(appointment => (
        <CheckboxRow
          key={appointment.id}
          {...getRowTexts(appointment)}
          checked={selectedIds.includes(appointment.id)}
          onPress={() => onChange(toggleItem(selectedIds, appointment.id))}
        />
      ))}
      {appointments.length > 1 && unselectedIds.length > 0 && (
        <Button
          compact
          variant="tonal"
          label={t('schedule.affected.selectAll')}
          onPress={() => onChange([...selectedIds, ...unselectedIds])}
        />
      )}
    </View>
  );
}

export function CallList({
  appointments,
}: {
  appointments: AffectedAppointment[];
}) {
  const {t} = useTranslation();
  const getRowTexts = useRowTexts();
  return (
    <View style={styles.list}>
      <Text variant="small" color="secondary">
        {t('schedule.affected.callHint')}
      </Text>
      {appointments.map(appointment => (
        <ListRow
          key={appointment.id}
          {...getRowTexts(appointment)}
          trailing={<CallPatientButton appointment={appointment} />}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({list: {gap: spacing.tiny}});
