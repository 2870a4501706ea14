import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField, SwitchRow} from '../../components';
import type {ContactValues} from './contactForm';

/** The phone number and the person who attends, inside a FormProvider. */
export function ContactFields({isPhoneOptional}: {isPhoneOptional?: boolean}) {
  const {t} = useTranslation();
  const {control} = useFormContext<ContactValues>();
  const {field: isForSomeoneElse} = useController({
    control,
    name: 'isForSomeoneElse',
  });

  return (
    <>
      <FormTextField
        control={control}
        name="contactPhone"
        label={t('booking.contact.phone')}
        hint={t('booking.contact.phoneHint')}
        optional={isPhoneOptional}
        icon="phone-outline"
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="done"
      />
      <SwitchRow
        icon="account-child-outline"
        title={t('booking.contact.forSomeoneElse')}
        description={t('booking.contact.forSomeoneElseHint')}
        value={isForSomeoneElse.value}
        onChange={isForSomeoneElse.onChange}
      />
      {isForSomeoneElse.value && (
        <FormTextField
          control={control}
          name="attendeeName"
          label={t('booking.contact.attendeeName')}
          icon="account-outline"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </>
  );
}
