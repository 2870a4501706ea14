import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {spokenLanguageSchema} from '../../../../api/schemas.generated';
import {
  Card,
  Chip,
  ChipGroup,
  Field,
  FormTextField,
} from '../../../../components';
import {toggleItem} from '../../../../utils/toggleItem';
import {maxDescriptionLength, useListingForm} from '../listingForm';
import {PhotoCard} from './PhotoCard';

export function AboutStep() {
  const {t} = useTranslation();
  const {control} = useListingForm();
  const {field: languages} = useController({control, name: 'languages'});

  return (
    <>
      <PhotoCard />
      <Card>
        <FormTextField
          optional
          multiline
          control={control}
          name="description"
          label={t('listing.fields.description')}
          placeholder={t('listing.fields.descriptionPlaceholder')}
          characterLimit={maxDescriptionLength}
        />
        <Field label={t('listing.fields.languages')}>
          <ChipGroup>
            {spokenLanguageSchema.options.map(code => (
              <Chip
                key={code}
                label={t(`common.spokenLanguages.${code}`)}
                selected={languages.value.includes(code)}
                onPress={() =>
                  languages.onChange(toggleItem(languages.value, code))
                }
              />
            ))}
          </ChipGroup>
        </Field>
      </Card>
    </>
  );
}
