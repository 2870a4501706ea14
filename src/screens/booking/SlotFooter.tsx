import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Slot} from '../../api';
import {Button, ErrorNotice, Text, type ButtonProps} from '../../components';
import {useFormat} from '../../i18n/format';
import {useIsOnline} from '../../store/hooks';
import {spacing} from '../../theme';
import {toLocalDate} from '../../utils/time';

interface SlotFooterProps extends Pick<ButtonProps, 'label' | 'loading'> {
  slot: Slot | undefined;
  error?: unknown;
  onSubmit(slot: Slot): void;
}

/** The chosen slot beside the button that takes it. */
export function SlotFooter({
  slot,
  error,
  onSubmit,
  ...buttonProps
}: SlotFooterProps) {
  const {t} = useTranslation();
  const {formatFullDate, formatTimeRange} = useFormat();
  const isOnline = useIsOnline();

  return (
    <>
      <ErrorNotice error={error} />
      <View style={styles.row}>
        <View style={styles.summary}>
          <Text variant="small" color="secondary">
            {slot
              ? formatFullDate(toLocalDate(slot.start))
              : t('booking.slots.prompt')}
          </Text>
          {slot && (
            <Text variant="title">{formatTimeRange(slot.start, slot.end)}</Text>
          )}
        </View>
        <Button
          {...buttonProps}
          disabled={!slot || !isOnline}
          onPress={() => slot && onSubmit(slot)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.gap,
  },
  summary: {minWidth: 132},
  button: {flexGrow: 1},
});
