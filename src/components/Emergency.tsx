import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLinks} from '../hooks/useLinks';
import {createStyles, minTouchSize, spacing} from '../theme';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {Notice} from './Notice';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {Touchable} from './Touchable';

export const generalEmergencyNumber = '112';

const emergencyServices = [
  {
    name: 'general',
    number: generalEmergencyNumber,
    icon: 'alarm-light-outline',
  },
  {name: 'ambulance', number: '194', icon: 'ambulance'},
  {name: 'police', number: '192', icon: 'police-badge-outline'},
  {name: 'fire', number: '193', icon: 'fire'},
] as const;

export function EmergencySheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const {dial} = useLinks();
  return (
    <Sheet
      title={t('common.emergency.title')}
      isOpen={isOpen}
      onClose={onClose}>
      <View>
        {emergencyServices.map(({name, number, icon}) => (
          <ListRow
            key={name}
            icon={icon}
            tone="error"
            title={t(`common.emergency.${name}`)}
            trailing={<Text variant="heading">{number}</Text>}
            onPress={() => dial(number)}
          />
        ))}
      </View>
      <Notice tone="neutral" message={t('common.emergency.notice')} />
    </Sheet>
  );
}

/** Dials 112; its last button lists the other numbers. It needs neither network nor store. */
export function EmergencyBanner() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {dial} = useLinks();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.banner}>
      <Touchable
        role="button"
        onPress={() => dial(generalEmergencyNumber)}
        style={styles.call}>
        <Icon name="alarm-light-outline" color="error" />
        <Text
          variant="small"
          weight="medium"
          color="error"
          maxFontSizeMultiplier={1.4}
          style={styles.prompt}>
          {t('common.emergency.prompt')}
        </Text>
        <Icon name="phone" size={18} color="error" />
        <Text
          variant="small"
          weight="bold"
          color="error"
          maxFontSizeMultiplier={1.4}>
          {t('common.emergency.call', {number: generalEmergencyNumber})}
        </Text>
      </Touchable>
      <Touchable
        role="button"
        aria-label={t('common.emergency.title')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.more}>
        <Icon name="dots-vertical" color="error" />
      </Touchable>
      <EmergencySheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  banner: {flexDirection: 'row', backgroundColor: colors.errorTint},
  call: {
    flex: 1,
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.margin,
  },
  prompt: {flex: 1},
  more: {width: minTouchSize, alignItems: 'center', justifyContent: 'center'},
}));
