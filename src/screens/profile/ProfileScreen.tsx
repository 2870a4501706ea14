import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getErrorCode} from '../../api';
import {
  Button,
  Card,
  Header,
  QueryPlaceholder,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  SkeletonRow,
  StaleNotice,
  Text,
} from '../../components';
import {useProvider} from '../../hooks/useProvider';
import type {ScreenProps} from '../../navigation/types';
import {useOpenAsPatient} from '../../navigation/useOpenAsPatient';
import {useIsOnline} from '../../store/hooks';
import {spacing} from '../../theme';
import {AppointmentButtons} from './AppointmentButtons';
import {IdentityCard} from './IdentityCard';
import {ProfileActions} from './ProfileActions';
import {ProfileContent} from './ProfileContent';
import {UnlistedProvider} from './UnlistedProvider';
import {useRestoredScroll} from './useRestoredScroll';

function ProfileSkeleton({hasIdentity}: {hasIdentity: boolean}) {
  return (
    <Skeleton>
      {!hasIdentity && (
        <Card>
          <SkeletonRow avatarSize={80} />
          <SkeletonBlock height={44} />
        </Card>
      )}
      <Card>
        <SkeletonBlock width="35%" height={20} />
        <SkeletonBlock height={24} />
        <SkeletonBlock height={24} />
        <SkeletonBlock height={24} />
      </Card>
      <Card>
        <SkeletonBlock height={140} />
      </Card>
    </Skeleton>
  );
}

function ProfileFooter({providerId}: {providerId: string}) {
  const {t} = useTranslation();
  const openAsPatient = useOpenAsPatient();
  return (
    <>
      <Text centered variant="small" color="secondary">
        {t('common.disclaimer')}
      </Text>
      <Button
        compact
        variant="text"
        icon="flag-outline"
        label={t('profile.report.title')}
        onPress={() =>
          openAsPatient(
            {name: 'ReportListing', params: {providerId}},
            t('profile.report.signInReason'),
          )
        }
      />
    </>
  );
}

export function ProfileScreen({navigation, route}: ScreenProps<'Profile'>) {
  const {providerId} = route.params;
  const query = useProvider(providerId);
  const scrollProps = useRestoredScroll(providerId);
  const isOnline = useIsOnline();
  const provider = query.currentData;
  const identity = provider ?? route.params.card;
  const bookService = (serviceId: string) =>
    navigation.navigate('SlotPicker', {providerId, serviceId});

  if (getErrorCode(query.error) === 'not_found') {
    return <UnlistedProvider providerId={providerId} />;
  }
  return (
    <Screen
      header={
        <Header actions={provider && <ProfileActions provider={provider} />} />
      }
      footer={identity && <AppointmentButtons provider={identity} />}>
      <ScrollContent
        {...scrollProps}
        testID="profile-scroll"
        headerExtension={48}
        onRefresh={query.refetch}
        contentContainerStyle={styles.content}>
        {provider ? (
          <>
            <ProfileContent
              provider={provider}
              notice={isOnline && <StaleNotice query={query} />}
              onBookService={
                provider.bookingsEnabled && isOnline ? bookService : undefined
              }
            />
            <ProfileFooter providerId={providerId} />
          </>
        ) : (
          <>
            {identity && <IdentityCard provider={identity} />}
            <QueryPlaceholder
              query={query}
              skeleton={
                <ProfileSkeleton hasIdentity={identity !== undefined} />
              }
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {paddingTop: spacing.tiny}});
