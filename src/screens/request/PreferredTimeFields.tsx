import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {partOfDaySchema} from '../../api/schemas.generated';
import {Chip, ChipGroup, DateTimeField, Field} from '../../components';
import {useFieldErrorMessage} from '../../i18n/useErrorMessage';
import {spacing} from '../../theme';
import {getToday} from '../../utils/time';
import type {RequestFormValues} from './requestForm';

/** The range of dates and the part of the day that the patient prefers. */
export function PreferredTimeFields({
  control,
}: {
  control: Control<RequestFormValues>;
}) {
  const {t} = useTranslation();
  const getFieldErrorMessage = useFieldErrorMessage();
  const from = useController({control, name: 'fromDate'});
  const to = useController({control, name: 'toDate'});
  const {field: partOfDay} = useController({control, name: 'partOfDay'});

  function changeFromDate(date: string) {
    from.field.onChange(date);
    if (to.field.value < date) {
      to.field.onChange(date);
    }
  }

  return (
    <>
      <View style={styles.dates}>
        <View style={styles.date}>
          <DateTimeField
            mode="date"
            icon="calendar-outline"
            label={t('request.fromDate')}
            value={from.field.value}
            minimumDate={getToday()}
            error={getFieldErrorMessage(from.fieldState.error?.message)}
            onChange={changeFromDate}
          />
        </View>
        <View style={styles.date}>
          <DateTimeField
            mode="date"
            icon="calendar-outline"
            label={t('request.toDate')}
            value={to.field.value}
            minimumDate={from.field.value}
            error={getFieldErrorMessage(to.fieldState.error?.message)}
            onChange={to.field.onChange}
          />
        </View>
      </View>
      <Field label={t('request.partOfDay')}>
        <View role="radiogroup" aria-label={t('request.partOfDay')}>
          <ChipGroup>
            {partOfDaySchema.options.map(value => (
              <Chip
                key={value}
                role="radio"
                label={t(`request.partsOfDay.${value}`)}
                selected={value === partOfDay.value}
                onPress={() => partOfDay.onChange(value)}
              />
            ))}
          </ChipGroup>
        </View>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  dates: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap},
  date: {flexGrow: 1, minWidth: '45%'},
});
