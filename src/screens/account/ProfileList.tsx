import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Membership, Role} from '../../api';
import {
  Badge,
  OptionRow,
  ReviewStateBadge,
  showToast,
  type IconName,
} from '../../components';
import {
  useActiveMembership,
  useAppDispatch,
  useAppSelector,
  useUser,
} from '../../store/hooks';
import {membershipSelected, selectMemberships} from '../../store/sessionSlice';

const roleIcons: Record<Role, IconName> = {
  patient: 'account-outline',
  professional: 'stethoscope',
  clinicManager: 'hospital-building',
};

/** What needs attention under a membership, if anything. */
function MembershipBadge({membership}: {membership: Membership}) {
  const {t} = useTranslation();
  const {reviewState, pendingRequestCount: count} = membership;
  if (reviewState && reviewState !== 'published') {
    return <ReviewStateBadge reviewState={reviewState} />;
  }
  return count > 0 ? (
    <Badge label={t('account.profiles.requests', {count})} />
  ) : null;
}

/** The account's profiles. A tap makes one active. */
export function ProfileList({onSelect}: {onSelect?(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const memberships = useAppSelector(selectMemberships);
  const activeId = useActiveMembership()?.id;

  function selectMembership(id: string, name: string) {
    if (id !== activeId) {
      dispatch(membershipSelected(id));
      showToast(t('account.profiles.switched', {name}));
    }
    onSelect?.();
  }

  return (
    <View role="radiogroup" aria-label={t('account.profiles.title')}>
      {memberships.map(membership => {
        const name = membership.providerName ?? user?.displayName ?? '';
        const isActive = membership.id === activeId;
        return (
          <OptionRow
            key={membership.id}
            icon={roleIcons[membership.role]}
            title={name}
            description={t(`common.roles.${membership.role}`)}
            badge={!isActive && <MembershipBadge membership={membership} />}
            trailing={null}
            selected={isActive}
            onPress={() => selectMembership(membership.id, name)}
          />
        );
      })}
    </View>
  );
}
