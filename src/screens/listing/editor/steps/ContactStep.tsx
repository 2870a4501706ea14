import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, FormTextField, Notice, PickerField} from '../../../../components';
import {useCatalog} from '../../../../hooks/useCatalog';
import {useFieldErrorMessage} from '../../../../i18n/useErrorMessage';
import {useListingForm} from '../listingForm';

export function ContactStep({isPublished}: {isPublished: boolean}) {
  const {t} = useTranslation();
  const {cityOptions} = useCatalog();
  const getFieldErrorMessage = useFieldErrorMessage();
  const {control, getValues, setValue} = useListingForm();
  const city = useController({control, name: 'cityId'});

  // The pin step geocodes the address whenever there is no pin.
  const clearPin = () => setValue('pin', null, {shouldDirty: true});

  function changeCity(cityId: string) {
    city.field.onChange(cityId);
    clearPin();
  }

  function clearGeocodedPin() {
    const pinSource = getValues('pin')?.pinSource;
    if (pinSource === 'town' || pinSource === 'street') {
      clearPin();
    }
  }

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="phone"
          icon="phone-outline"
          label={t('listing.fields.phone')}
          hint={t('listing.fields.phoneHint')}
          placeholder="044 123 456"
          inputMode="tel"
          autoComplete="tel"
          returnKeyType="done"
        />
        <PickerField
          icon="city-variant-outline"
          label={t('listing.fields.city')}
          options={cityOptions}
          value={city.field.value}
          error={getFieldErrorMessage(city.fieldState.error?.message)}
          onChange={changeCity}
        />
        <FormTextField
          control={control}
          name="address"
          icon="map-marker-outline"
          label={t('listing.fields.address')}
          hint={t('listing.fields.addressHint')}
          placeholder={t('listing.fields.addressPlaceholder')}
          autoComplete="street-address"
          autoCorrect={false}
          returnKeyType="done"
          onChange={clearGeocodedPin}
        />
      </Card>
      {isPublished && <Notice message={t('listing.fields.relocationNotice')} />}
    </>
  );
}
