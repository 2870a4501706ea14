import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  Dialog,
  FormTextField,
  IconButton,
  PickerField,
  Text,
} from '../../../../components';
import {useFormat} from '../../../../i18n/format';
import {spacing} from '../../../../theme';
import {useListingForm} from '../listingForm';

const commonDurations = [5, 10, 15, 20, 30, 40, 45, 60, 75, 90, 120, 180, 240];

interface ServiceCardProps {
  index: number;
  onRemove(): void;
}

export function ServiceCard({index, onRemove}: ServiceCardProps) {
  const {t} = useTranslation();
  const {control, getValues, setFocus} = useListingForm();
  const [isConfirming, setIsConfirming] = useState(false);
  const path = `services.${index}` as const;
  const heading = t('listing.services.heading', {number: index + 1});

  function requestRemoval() {
    const {name, priceEur} = getValues(path);
    if (name || priceEur) {
      setIsConfirming(true);
    } else {
      onRemove();
    }
  }

  return (
    <Card role="group" aria-label={heading}>
      <View style={styles.heading}>
        <Text weight="bold" color="link" style={styles.title}>
          {heading}
        </Text>
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={t('listing.fields.remove', {name: heading})}
          onPress={requestRemoval}
        />
      </View>
      <FormTextField
        hideLabel
        control={control}
        name={`${path}.name`}
        label={t('listing.services.name')}
        placeholder={t('listing.services.namePlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(`${path}.priceEur`)}
      />
      <View style={styles.columns}>
        <View style={styles.column}>
          <DurationField index={index} />
        </View>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name={`${path}.priceEur`}
            label={t('listing.services.price')}
            placeholder={t('listing.services.pricePlaceholder')}
            inputMode="decimal"
            returnKeyType="done"
          />
        </View>
      </View>
      {isConfirming && (
        <Dialog
          destructive
          icon="trash-can-outline"
          title={t('listing.services.removeTitle', {
            name: getValues(`${path}.name`) || heading,
          })}
          message={t('listing.services.removeMessage')}
          confirmLabel={t('listing.services.remove')}
          onConfirm={onRemove}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

function DurationField({index}: {index: number}) {
  const {t} = useTranslation();
  const {formatDuration} = useFormat();
  const {control} = useListingForm();
  const {field} = useController({
    control,
    name: `services.${index}.durationMin`,
  });
  const options = [...new Set([...commonDurations, field.value])]
    .sort((first, second) => first - second)
    .map(minutes => ({value: String(minutes), label: formatDuration(minutes)}));

  return (
    <PickerField
      label={t('listing.services.duration')}
      options={options}
      value={String(field.value)}
      onChange={value => field.onChange(Number(value))}
    />
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the button's touch area.
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.small,
    marginRight: -spacing.small,
  },
  title: {flex: 1},
  columns: {flexDirection: 'row', gap: spacing.gap},
  column: {flex: 1},
});
