import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import {CountBadge, Icon, Text, Touchable, type IconName} from '../components';
import {ProfileSwitcherSheet} from '../screens/account/ProfileSwitcherSheet';
import {useActiveMembership} from '../store/hooks';
import {createStyles} from '../theme';
import type {TabRoutes} from './types';

type TabName = keyof TabRoutes;

const tabIcons: Record<TabName, IconName> = {
  Search: 'magnify',
  Appointments: 'calendar-check-outline',
  Inbox: 'inbox-outline',
  Schedule: 'calendar-clock-outline',
  Account: 'account-circle-outline',
};

interface TabProps {
  name: TabName;
  selected: boolean;
  onPress(): void;
}

function Tab({name, selected, onPress}: TabProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const pendingCount = useActiveMembership()?.pendingRequestCount ?? 0;
  const count = name === 'Inbox' ? pendingCount : 0;
  const label = t(`common.tabs.${name}`);
  const color = selected ? 'link' : 'secondary';

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={
        count ? `${label}, ${t('common.tabs.pending', {count})}` : label
      }
      onPress={onPress}
      style={styles.tab}>
      <View style={styles.icon}>
        <Icon name={tabIcons[name]} size={24} color={color} />
        <CountBadge count={count} />
      </View>
      <Text
        variant="caption"
        weight={selected ? 'bold' : 'regular'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A long press opens the profile switcher, which the Account screen also offers. */
function AccountTab({
  onLongPress,
  ...tabProps
}: TabProps & {onLongPress(): void}) {
  const styles = useStyles();
  const longPress = useLongPressGesture({
    testID: 'account-tab-long-press',
    enabled: useActiveMembership() !== undefined,
    runOnJS: true,
    onActivate: onLongPress,
  });
  return (
    <GestureDetector gesture={longPress}>
      <View collapsable={false} style={styles.cell}>
        <Tab {...tabProps} />
      </View>
    </GestureDetector>
  );
}

/** The bar stays at the bottom of the window, so the keyboard covers it. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <>
      <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
        {state.routes.map((route, index) => {
          const tabProps = {
            name: route.name as TabName,
            selected: index === state.index,
            onPress() {
              // Lists scroll to their top on this event.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name);
            },
          };
          return route.name === 'Account' ? (
            <AccountTab
              key={route.key}
              {...tabProps}
              onLongPress={() => setIsSwitcherOpen(true)}
            />
          ) : (
            <View key={route.key} style={styles.cell}>
              <Tab {...tabProps} />
            </View>
          );
        })}
      </View>
      <ProfileSwitcherSheet
        isOpen={isSwitcherOpen}
        onClose={() => setIsSwitcherOpen(false)}
      />
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  cell: {flex: 1},
  tab: {height: 60, alignItems: 'center', justifyContent: 'center'},
  icon: {width: 52, height: 32, alignItems: 'center', justifyContent: 'center'},
}));
