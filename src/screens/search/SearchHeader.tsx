import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  Chip,
  ChipFace,
  EmergencyBanner,
  HeaderPanel,
  IconButton,
  Logo,
  NativePicker,
} from '../../components';
import {useCatalog} from '../../hooks/useCatalog';
import {useAppNavigation} from '../../navigation/stack';
import {useAppSelector} from '../../store/hooks';
import {selectSearchFilters} from '../../store/searchSlice';
import {spacing} from '../../theme';
import {NotificationBell} from '../notifications/NotificationBell';
import type {NearMe} from './useNearMe';

/** Below this width, in units of unscaled text, the three controls need their short forms. */
const minWidthForLabels = 375;

/** Up to this scale a long city name is cut short; above it, the controls wrap. */
const maxSingleRowFontScale = 1.3;

interface SearchHeaderProps {
  nearMe: NearMe;
  isMapShown: boolean;
  onToggleMap(): void;
  /** The SearchField. */
  children: ReactNode;
}

export function SearchHeader({
  nearMe,
  isMapShown,
  onToggleMap,
  children,
}: SearchHeaderProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {cityOptions, findCity} = useCatalog();
  const city = findCity(
    useAppSelector(state => selectSearchFilters(state).cityId),
  );
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < minWidthForLabels;
  const viewToggle = isMapShown
    ? ({icon: 'format-list-bulleted', label: t('search.list')} as const)
    : ({icon: 'map-outline', label: t('search.map')} as const);

  return (
    <>
      <HeaderPanel style={styles.panel}>
        <View style={styles.bar}>
          <Logo />
          <View style={styles.spacer} />
          <IconButton
            icon="heart-outline"
            label={t('search.saved.title')}
            color="onPrimary"
            onPress={() => navigation.navigate('SavedProviders')}
          />
          <NotificationBell />
        </View>
        {children}
        <View
          style={[
            styles.controls,
            fontScale > maxSingleRowFontScale && styles.wrapped,
          ]}>
          <NativePicker
            label={t('search.city')}
            value={city?.id ?? ''}
            options={[{value: '', label: t('search.anyCity')}, ...cityOptions]}
            onChange={nearMe.selectCity}>
            <ChipFace
              surface="header"
              icon={isNarrow ? undefined : 'map-marker-outline'}
              trailingIcon="chevron-down"
              label={city?.name ?? t('search.anyCity')}
              selected={city !== undefined}
            />
          </NativePicker>
          <Chip
            surface="header"
            icon="crosshairs-gps"
            label={t('search.nearMe')}
            selected={nearMe.isActive}
            loading={nearMe.isLocating}
            onPress={nearMe.toggle}
          />
          <View style={styles.viewToggle}>
            {isNarrow ? (
              <IconButton
                {...viewToggle}
                color="onPrimary"
                onPress={onToggleMap}
              />
            ) : (
              <Chip {...viewToggle} surface="header" onPress={onToggleMap} />
            )}
          </View>
        </View>
      </HeaderPanel>
      <EmergencyBanner />
    </>
  );
}

const styles = StyleSheet.create({
  panel: {paddingHorizontal: spacing.margin, paddingBottom: spacing.small},
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -10,
  },
  spacer: {flex: 1},
  controls: {
    flexDirection: 'row',
    gap: spacing.small,
    marginTop: spacing.small,
  },
  wrapped: {flexWrap: 'wrap', rowGap: 0},
  viewToggle: {marginLeft: 'auto'},
});
