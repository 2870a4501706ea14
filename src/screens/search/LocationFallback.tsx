import {useTranslation} from 'react-i18next';
import {Card, Notice, PickerField} from '../../components';
import {useCatalog} from '../../hooks/useCatalog';
import {useLinks} from '../../hooks/useLinks';
import type {NearMe} from './useNearMe';

/** Explains why Near me has no position and offers the city picker instead. */
export function LocationFallback({nearMe}: {nearMe: NearMe}) {
  const {t} = useTranslation();
  const {cityOptions} = useCatalog();
  const {openSettings} = useLinks();
  if (!nearMe.failure) {
    return null;
  }

  const action =
    nearMe.failure === 'denied'
      ? {label: t('common.actions.openSettings'), onPress: openSettings}
      : {label: t('common.actions.retry'), onPress: nearMe.toggle};

  return (
    <Card>
      <Notice
        icon="crosshairs-off"
        message={t(`search.location.${nearMe.failure}`)}
        action={action}
      />
      <PickerField
        label={t('search.location.pickCity')}
        icon="map-marker-outline"
        value=""
        options={cityOptions}
        onChange={nearMe.selectCity}
      />
    </Card>
  );
}
