import {useTranslation} from 'react-i18next';
import type {Provider} from '../../../api';
import {Card, ListRow, SectionTitle} from '../../../components';
import {useAppNavigation} from '../../../navigation/stack';
import {useIsOnline} from '../../../store/hooks';
import type {FormStep} from '../editor/listingForm';

/** Lists what the profile still lacks, and shows nothing if it is complete or hidden. */
export function NextStepsCard({provider}: {provider: Provider}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const providerId = provider.id;
  const hasHours = provider.weeklyHours.length > 0;

  const openSchedule = () =>
    navigation.popTo('Tabs', {screen: 'Schedule', params: {providerId}});
  const openEditor = (step: FormStep) =>
    navigation.navigate('ListingEditor', {mode: 'edit', providerId, step});

  const tasks = [
    {
      name: 'hours',
      icon: 'calendar-clock',
      isDone: hasHours,
      open: openSchedule,
    },
    {
      name: 'appointments',
      icon: 'calendar-check-outline',
      isDone: provider.bookingsEnabled || provider.requestsEnabled,
      open: openSchedule,
    },
    {
      name: 'pin',
      icon: 'map-marker-outline',
      isDone: !provider.pinApproximate,
      open: () => openEditor('pin'),
    },
    {
      name: 'services',
      icon: 'clipboard-list-outline',
      isDone: provider.services.length > 0,
      open: () => openEditor('services'),
    },
    {
      name: 'photo',
      icon: 'camera-outline',
      isDone: provider.photoUrl !== undefined,
      open: () => openEditor('about'),
    },
  ] as const;
  const openTasks = tasks.filter(({isDone}) => !isDone);

  if (openTasks.length === 0 || provider.status === 'hidden') {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('listing.nextSteps.title')}</SectionTitle>
      <Card list>
        {openTasks.map(({name, icon, open}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`listing.nextSteps.${name}.title`)}
            description={t(`listing.nextSteps.${name}.hint`)}
            disabled={!isOnline}
            onPress={open}
          />
        ))}
      </Card>
    </>
  );
}
