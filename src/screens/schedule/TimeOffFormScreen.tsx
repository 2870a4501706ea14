import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {isApiError} from '../../api';
import {blockedDateInputSchema} from '../../api/schemas.generated';
import {
  Card,
  DateTimeField,
  DiscardGuard,
  FormTextField,
  Header,
  Screen,
  ScrollContent,
  SubmitButton,
  SwitchRow,
} from '../../components';
import {useFieldErrorMessage} from '../../i18n/useErrorMessage';
import type {ScreenProps} from '../../navigation/types';
import {createResolver} from '../../utils/forms';
import {addDays, getToday} from '../../utils/time';
import {HoursFields} from './HoursFields';
import {useAddTimeOff} from './useAddTimeOff';

const formSchema = blockedDateInputSchema
  .required()
  .extend({isAllDay: z.boolean()});
type FormValues = z.infer<typeof formSchema>;

export function TimeOffFormScreen({route}: ScreenProps<'TimeOffForm'>) {
  const {providerId} = route.params;
  const {t} = useTranslation();
  const getFieldErrorMessage = useFieldErrorMessage();
  const change = useAddTimeOff(providerId);
  const today = getToday();
  const form = useForm({
    resolver: createResolver(formSchema),
    defaultValues: {
      fromDate: addDays(today, 1),
      toDate: addDays(today, 1),
      isAllDay: true,
      start: '12:00',
      end: '13:00',
      reason: '',
    },
  });
  const values = form.watch();

  function setValues(changes: Partial<FormValues>) {
    change.clearError();
    form.reset({...values, ...changes}, {keepDefaultValues: true});
  }

  /** The server names a field inside the list of one item that this form sends. */
  function findError(name: keyof FormValues) {
    const fieldErrors = isApiError(change.error)
      ? change.error.fieldErrors
      : [];
    return getFieldErrorMessage(
      fieldErrors.find(({field}) => field.endsWith(`.0.${name}`))?.code,
    );
  }

  const submit = form.handleSubmit(({isAllDay, start, end, ...timeOff}) =>
    change.addTimeOff([isAllDay ? timeOff : {...timeOff, start, end}]),
  );

  return (
    <Screen
      header={<Header title={t('schedule.timeOff.add')} />}
      footer={
        <SubmitButton
          label={t('schedule.timeOff.block')}
          loading={change.isSubmitting}
          error={change.error}
          onPress={submit}
        />
      }>
      <ScrollContent>
        <Card>
          <DateTimeField
            mode="date"
            icon="calendar-start-outline"
            label={t('schedule.timeOff.firstDay')}
            minimumDate={today}
            value={values.fromDate}
            error={findError('fromDate')}
            onChange={fromDate => {
              const isRange =
                values.toDate > values.fromDate && values.toDate > fromDate;
              setValues({fromDate, toDate: isRange ? values.toDate : fromDate});
            }}
          />
          <DateTimeField
            mode="date"
            icon="calendar-end-outline"
            label={t('schedule.timeOff.lastDay')}
            minimumDate={values.fromDate}
            value={values.toDate}
            error={findError('toDate')}
            onChange={toDate => setValues({toDate})}
          />
          <SwitchRow
            title={t('schedule.timeOff.allDay')}
            description={t(
              `schedule.timeOff.${values.isAllDay ? 'allDayHint' : 'hoursHint'}`,
            )}
            value={values.isAllDay}
            onChange={isAllDay => setValues({isAllDay})}
          />
          {!values.isAllDay && (
            <HoursFields
              label={t('schedule.timeOff.title')}
              value={values}
              error={findError('end')}
              onChange={setValues}
            />
          )}
        </Card>
        <Card>
          <FormTextField
            optional
            control={form.control}
            name="reason"
            label={t('schedule.timeOff.reason')}
            hint={t('schedule.timeOff.reasonHint')}
            characterLimit={
              blockedDateInputSchema.shape.reason.unwrap().maxLength
            }
            returnKeyType="done"
          />
        </Card>
      </ScrollContent>
      {change.reviewSheet}
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
