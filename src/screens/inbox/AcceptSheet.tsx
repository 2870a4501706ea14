import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {api, isApiError, type AppointmentRequest} from '../../api';
import {
  Avatar,
  Chip,
  ChipGroup,
  DateTimeField,
  Field,
  FormTextField,
  ListRow,
  Notice,
  Sheet,
  showToast,
  SubmitButton,
  SwitchRow,
} from '../../components';
import {useFormat} from '../../i18n/format';
import {useFieldErrorMessage} from '../../i18n/useErrorMessage';
import {spacing} from '../../theme';
import {getToday, toInstant} from '../../utils/time';
import {useRequestTime} from '../appointments/useRequestTime';
import {useAppointmentNames} from './useAppointmentNames';
import {noteLimit, useNoteForm} from './useNoteForm';
import {useProposedTime} from './useProposedTime';

interface AcceptSheetProps {
  request: AppointmentRequest;
  isOpen: boolean;
  onClose(): void;
}

export function AcceptSheet({request, isOpen, onClose}: AcceptSheetProps) {
  const {t} = useTranslation();
  const {formatInlineDateTime, formatShortDateTime} = useFormat();
  const getFieldErrorMessage = useFieldErrorMessage();
  const name = useAppointmentNames().getVisitorName(request);
  const {preference} = useRequestTime(request);
  const proposal = useProposedTime(request);
  const proposedStart = toInstant(proposal.date, proposal.time);
  const overlap = api.useGetRequestOverlapQuery(
    {id: request.id, proposedStart},
    {skip: !isOpen || proposal.isLoading},
  );
  const [acceptRequest, {error, originalArgs}] = api.useAcceptRequestMutation();
  const [blockTime, setBlockTime] = useState(true);
  const form = useNoteForm({isRequired: false});

  const currentError =
    originalArgs?.acceptanceInput.proposedStart === proposedStart
      ? error
      : undefined;
  const timeErrorCode = isApiError(currentError)
    ? currentError.fieldErrors.find(({field}) => field === 'proposedStart')
        ?.code
    : undefined;

  const submit = form.handleSubmit(async ({note}) => {
    const {data} = await acceptRequest({
      id: request.id,
      acceptanceInput: {proposedStart, blockTime, providerNote: note},
    });
    if (data) {
      showToast(
        t('inbox.accept.done', {time: formatInlineDateTime(proposedStart)}),
      );
      onClose();
    }
  });

  // A refusal shows only inside the sheet.
  function closeUnlessSubmitting() {
    if (!form.formState.isSubmitting) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('inbox.accept.title')}
      closeLabel={t('common.actions.close')}
      isOpen={isOpen}
      onClose={closeUnlessSubmitting}
      footer={
        <SubmitButton
          label={t('inbox.accept.confirm', {
            time: formatShortDateTime(proposedStart),
          })}
          loading={form.formState.isSubmitting}
          disabled={proposal.isLoading}
          error={timeErrorCode ? undefined : currentError}
          onPress={submit}
        />
      }>
      <ListRow
        leading={<Avatar name={name} size={44} />}
        title={name}
        description={preference}
      />
      <View style={styles.row}>
        <View style={styles.date}>
          <DateTimeField
            mode="date"
            icon="calendar-month-outline"
            label={t('inbox.accept.date')}
            minimumDate={getToday()}
            value={proposal.date}
            onChange={proposal.selectDate}
          />
        </View>
        <View style={styles.time}>
          <DateTimeField
            mode="time"
            icon="clock-outline"
            minuteInterval={5}
            label={t('inbox.accept.time')}
            value={proposal.time}
            error={getFieldErrorMessage(timeErrorCode)}
            onChange={proposal.selectTime}
          />
        </View>
      </View>
      {overlap.currentData?.hasOverlap && (
        <Notice tone="warning" message={t('inbox.overlap')} />
      )}
      {proposal.isOutsidePreferredDates && (
        <Notice message={t('inbox.accept.outsidePreferredDates')} />
      )}
      {proposal.suggestedTimes.length > 0 && (
        <Field label={t('inbox.accept.freeTimes')}>
          <ChipGroup>
            {proposal.suggestedTimes.map(time => (
              <Chip
                key={time}
                role="radio"
                label={time}
                selected={time === proposal.time}
                onPress={() => proposal.selectTime(time)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      <SwitchRow
        title={t('inbox.accept.block')}
        description={t('inbox.accept.blockHint')}
        value={blockTime}
        onChange={setBlockTime}
      />
      <FormTextField
        optional
        multiline
        control={form.control}
        name="note"
        label={t('inbox.noteToPatient')}
        characterLimit={noteLimit}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  date: {flexGrow: 3},
  time: {flexGrow: 2},
});
