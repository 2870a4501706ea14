import {useCallback, useEffect} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {api, getErrorCode} from '../../../../api';
import {Card, ErrorNotice, IconText, Notice} from '../../../../components';
import {useCatalog} from '../../../../hooks/useCatalog';
import {useFieldErrorMessage} from '../../../../i18n/useErrorMessage';
import {toGeocodedPin} from '../../../../map/pin';
import {PinEditor} from '../../../../map/PinEditor';
import {useListingForm} from '../listingForm';

/** Sets a missing pin from the address. A pin that the user places meanwhile stays. */
function useGeocodedPin() {
  const {getValues, setValue} = useListingForm();
  const [geocodeAddress, {error, isLoading}] = api.useGeocodeAddressMutation();

  const locateAddress = useCallback(async () => {
    const {address, cityId, pin} = getValues();
    if (pin) {
      return;
    }
    const {data} = await geocodeAddress({geocodeInput: {address, cityId}});
    const current = getValues();
    const isSameAddress =
      current.address === address && current.cityId === cityId;
    if (data && isSameAddress && !current.pin) {
      setValue('pin', toGeocodedPin(data), {shouldDirty: true});
    }
  }, [geocodeAddress, getValues, setValue]);

  useEffect(() => {
    void locateAddress();
  }, [locateAddress]);

  return {error, isLoading, retry: locateAddress};
}

export function PinStep() {
  const {t} = useTranslation();
  const {findCity, formatAddress} = useCatalog();
  const getFieldErrorMessage = useFieldErrorMessage();
  const {control, getValues} = useListingForm();
  const {field, fieldState} = useController({control, name: 'pin'});
  const geocoding = useGeocodedPin();
  const {address, cityId} = getValues();
  const errorMessage = field.value
    ? getFieldErrorMessage(fieldState.error?.message)
    : fieldState.error && t('listing.pin.required');

  function renderGeocodingState() {
    if (geocoding.isLoading) {
      return <Notice icon="magnify" message={t('listing.pin.searching')} />;
    }
    return getErrorCode(geocoding.error) === 'not_found' ? (
      <Notice tone="warning" message={t('listing.pin.notFound')} />
    ) : (
      <ErrorNotice error={geocoding.error} onRetry={geocoding.retry} />
    );
  }

  return (
    <Card>
      <IconText icon="map-marker-outline" color="text" weight="medium">
        {formatAddress({address, cityId})}
      </IconText>
      {!field.value && renderGeocodingState()}
      <PinEditor
        value={field.value}
        fallbackCenter={findCity(cityId)}
        error={errorMessage}
        onChange={field.onChange}
      />
    </Card>
  );
}
