import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  HeaderPanel,
  IconButton,
  IconTile,
  Text,
} from '../../components';
import {useActiveMembership, useAppSelector, useUser} from '../../store/hooks';
import {selectMemberships} from '../../store/sessionSlice';
import {spacing} from '../../theme';
import {ProfileSwitcherSheet} from './ProfileSwitcherSheet';

const avatarSize = 72;

function SwitchButton() {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="swap-horizontal"
        color="onPrimary"
        label={t('common.tabs.switchProfile')}
        onPress={() => setIsOpen(true)}
      />
      <ProfileSwitcherSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

/** The active profile, or a greeting for a guest. */
export function AccountHero() {
  const {t} = useTranslation();
  const user = useUser();
  const membership = useActiveMembership();
  const canSwitch = useAppSelector(selectMemberships).length > 1;
  const name = membership?.providerName ?? user?.displayName;

  return (
    <HeaderPanel style={styles.panel}>
      <View style={styles.row}>
        {name ? (
          <Avatar
            name={name}
            size={avatarSize}
            photoUrl={membership?.photoUrl}
            isClinic={membership?.role === 'clinicManager'}
          />
        ) : (
          <IconTile round icon="account-outline" size={avatarSize} />
        )}
        <View style={styles.texts}>
          <Text
            role="heading"
            variant="heading"
            color="onPrimary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}>
            {name ?? t('account.guest.title')}
          </Text>
          {user && (
            <Text
              variant="small"
              color="onPrimary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}>
              {user.email}
            </Text>
          )}
        </View>
        {canSwitch && <SwitchButton />}
      </View>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  panel: {borderBottomRightRadius: 64},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.margin,
    paddingBottom: spacing.margin + spacing.gap,
  },
  texts: {flex: 1},
});
