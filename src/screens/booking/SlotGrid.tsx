import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Slot} from '../../api';
import {Card, Icon, SectionTitle, Text, Touchable} from '../../components';
import {createStyles, minTouchSize, radii, spacing} from '../../theme';
import {toLocalTime} from '../../utils/time';
import {getPartOfDay} from './slotDays';

const partsOfDay = [
  {name: 'morning', icon: 'weather-sunset-up'},
  {name: 'afternoon', icon: 'white-balance-sunny'},
] as const;

interface SlotGridProps {
  slots: Slot[];
  selectedStart: string | undefined;
  onSelect(slot: Slot): void;
}

/** The slots of one day, in a card for the morning and one for the afternoon. */
export function SlotGrid({slots, selectedStart, onSelect}: SlotGridProps) {
  const {t} = useTranslation();
  const styles = useStyles();

  return partsOfDay.map(({name, icon}) => {
    const title = t(`booking.slots.${name}`);
    const partSlots = slots.filter(
      ({start}) => getPartOfDay(toLocalTime(start)) === name,
    );
    return (
      partSlots.length > 0 && (
        <Card key={name}>
          <View style={styles.heading}>
            <Icon name={icon} />
            <SectionTitle variant="body" weight="bold" color="link">
              {title}
            </SectionTitle>
          </View>
          <View role="radiogroup" aria-label={title} style={styles.grid}>
            {partSlots.map(slot => (
              <SlotButton
                key={slot.start}
                time={toLocalTime(slot.start)}
                selected={slot.start === selectedStart}
                onPress={() => onSelect(slot)}
              />
            ))}
          </View>
        </Card>
      )
    );
  });
}

interface SlotButtonProps {
  time: string;
  selected: boolean;
  onPress(): void;
}

function SlotButton({time, selected, onPress}: SlotButtonProps) {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <Touchable
        role="radio"
        aria-checked={selected}
        onPress={onPress}
        style={[styles.slot, selected && styles.selected]}>
        <Text weight="medium" color={selected ? 'onPrimary' : 'link'}>
          {time}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.tiny},
  cell: {minWidth: '33.3%', padding: spacing.tiny},
  slot: {
    minHeight: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: radii.slot,
    borderWidth: 1,
    borderColor: colors.link,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
