import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, ListRow, Sheet} from '../../components';
import {useLinks} from '../../hooks/useLinks';

export function CreditsRow() {
  const {t} = useTranslation();
  const {openUrl} = useLinks();
  const [isOpen, setIsOpen] = useState(false);
  const sources = [
    {
      name: t('account.credits.openStreetMap'),
      use: t('account.credits.openStreetMapUse'),
      url: 'https://www.openstreetmap.org/copyright',
    },
    {
      name: 'GeoNames',
      use: t('account.credits.placesUse'),
      url: 'https://www.geonames.org/',
    },
    {
      name: 'SimpleMaps',
      use: t('account.credits.placesUse'),
      url: 'https://simplemaps.com/data/world-cities',
    },
    {
      name: 'Natural Earth',
      use: t('account.credits.naturalEarthUse'),
      url: 'https://www.naturalearthdata.com/',
    },
  ];

  return (
    <>
      <ListRow
        icon="map-outline"
        title={t('account.credits.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('account.credits.title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}>
        <View>
          {sources.map(({name, use, url}) => (
            <ListRow
              key={url}
              role="link"
              title={name}
              description={use}
              trailing={<Icon name="open-in-new" color="secondary" />}
              onPress={() => openUrl(url)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
