import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  ButtonRow,
  Card,
  IconButton,
  Notice,
  ProviderAvatar,
  Text,
} from '../../../../components';
import {useDevice} from '../../../../device';
import {useLinks} from '../../../../hooks/useLinks';
import {spacing} from '../../../../theme';
import {reportError} from '../../../../utils/reportError';
import {getPhotoUri, useListingForm, type PhotoChoice} from '../listingForm';

export function PhotoCard() {
  const {t} = useTranslation();
  const {imagePicker} = useDevice();
  const {openSettings} = useLinks();
  const {control, getValues} = useListingForm();
  const {field} = useController({control, name: 'photo'});
  const [failure, setFailure] = useState<'denied' | 'failed'>();
  const {kind, name} = getValues();
  const photoUrl = getPhotoUri(field.value);
  const setPhoto = (photo: PhotoChoice) => field.onChange(photo);

  async function pickPhoto(source: 'library' | 'camera') {
    try {
      const result = await imagePicker.pickImage(source);
      setFailure(result.status === 'denied' ? 'denied' : undefined);
      if (result.status === 'picked') {
        setPhoto({status: 'picked', ...result.image});
      }
    } catch (error) {
      reportError('pick a photo', error);
      setFailure('failed');
    }
  }

  return (
    <Card>
      <View style={styles.row}>
        <ProviderAvatar provider={{kind, name, photoUrl}} size={72} />
        <View style={styles.texts}>
          <Text weight="medium">{t('listing.photo.title')}</Text>
          <Text variant="small" color="secondary">
            {t(`listing.photo.hint.${kind}`)}
          </Text>
        </View>
        {photoUrl ? (
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={t('listing.photo.remove')}
            onPress={() => setPhoto({status: 'none'})}
          />
        ) : null}
      </View>
      <ButtonRow>
        <Button
          compact
          variant="tonal"
          icon="image-outline"
          label={t('listing.photo.library')}
          onPress={() => pickPhoto('library')}
        />
        <Button
          compact
          variant="tonal"
          icon="camera-outline"
          label={t('listing.photo.camera')}
          onPress={() => pickPhoto('camera')}
        />
      </ButtonRow>
      {failure === 'denied' && (
        <Notice
          tone="warning"
          message={t('listing.photo.denied')}
          action={{
            label: t('common.actions.openSettings'),
            onPress: openSettings,
          }}
        />
      )}
      {failure === 'failed' && (
        <Notice tone="error" message={t('listing.photo.pickFailed')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  texts: {flex: 1},
});
