import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Notice} from '../../../../components';
import {useFieldErrorMessage} from '../../../../i18n/useErrorMessage';
import {useListingForm} from '../listingForm';
import {ServiceCard} from './ServiceCard';

const defaultDurationMin = 30;

export function ServicesStep() {
  const {t} = useTranslation();
  const {control, formState} = useListingForm();
  const {fields, append, remove} = useFieldArray({control, name: 'services'});
  const listError = useFieldErrorMessage()(formState.errors.services?.message);
  const addAction = {
    label: t('listing.services.add'),
    onPress: () =>
      append({name: '', priceEur: '', durationMin: defaultDurationMin}),
  };

  if (fields.length === 0) {
    return (
      <EmptyState
        icon="clipboard-list-outline"
        title={t('listing.services.emptyTitle')}
        hint={t('listing.services.emptyHint')}
        action={addAction}
      />
    );
  }
  return (
    <>
      {listError ? <Notice tone="error" message={listError} /> : null}
      {fields.map(({id}, index) => (
        <ServiceCard key={id} index={index} onRemove={() => remove(index)} />
      ))}
      <Button variant="outlined" icon="plus" {...addAction} />
    </>
  );
}
