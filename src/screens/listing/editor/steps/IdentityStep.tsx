import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  Card,
  Chip,
  ChipGroup,
  Field,
  FormTextField,
  Notice,
  SpecialtySheet,
} from '../../../../components';
import {useCatalog} from '../../../../hooks/useCatalog';
import {useFieldErrorMessage} from '../../../../i18n/useErrorMessage';
import {toggleItem} from '../../../../utils/toggleItem';
import {useListingForm} from '../listingForm';

interface IdentityStepProps {
  isNew: boolean;
  isPublished: boolean;
}

export function IdentityStep({isNew, isPublished}: IdentityStepProps) {
  const {t} = useTranslation();
  const {control, getValues, setFocus} = useListingForm();
  const kind = getValues('kind');

  return (
    <>
      {isPublished && <Notice message={t('listing.fields.reviewedNotice')} />}
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t(`listing.fields.name.${kind}`)}
          placeholder={t(`listing.fields.namePlaceholder.${kind}`)}
          autoCapitalize="words"
          autoComplete={kind === 'clinic' ? 'organization' : 'name'}
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('title')}
        />
        <FormTextField
          optional
          control={control}
          name="title"
          label={t(`listing.fields.title.${kind}`)}
          placeholder={t(`listing.fields.titlePlaceholder.${kind}`)}
          returnKeyType="done"
        />
        <SpecialtiesField />
        <FormTextField
          optional={!isNew}
          control={control}
          name="licenceNumber"
          icon="certificate-outline"
          label={t('listing.fields.licenceNumber')}
          hint={t('listing.fields.licenceHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
    </>
  );
}

function SpecialtiesField() {
  const {t} = useTranslation();
  const {control} = useListingForm();
  const {field, fieldState} = useController({control, name: 'specialtyIds'});
  const {formatSpecialties} = useCatalog();
  const getFieldErrorMessage = useFieldErrorMessage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('listing.fields.specialties');
  const toggleSpecialty = (specialtyId: string) =>
    field.onChange(toggleItem(field.value, specialtyId));

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Field
        label={label}
        error={getFieldErrorMessage(fieldState.error?.message)}>
        <ChipGroup>
          {field.value.map(specialtyId => {
            const name = formatSpecialties([specialtyId]);
            return (
              <Chip
                key={specialtyId}
                selected
                role="button"
                label={name}
                accessibilityLabel={t('listing.fields.remove', {name})}
                trailingIcon="close"
                onPress={() => toggleSpecialty(specialtyId)}
              />
            );
          })}
          <Chip
            icon="plus"
            label={t('listing.fields.addSpecialty')}
            onPress={openSheet}
          />
        </ChipGroup>
      </Field>
      <SpecialtySheet
        multiple
        title={label}
        isOpen={isSheetOpen}
        selectedIds={field.value}
        onToggle={toggleSpecialty}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
