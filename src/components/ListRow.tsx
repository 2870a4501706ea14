import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'style'
> {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shows beside the texts, or below them where it would make them wrap. */
  badge?: ReactNode;
  /** Replaces the icon tile, with an avatar for example. */
  leading?: ReactNode;
  /** Defaults to a chevron on a row with `onPress`, where it must not be a control. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  badge,
  leading,
  trailing,
  onPress,
  style,
  ...touchableProps
}: ListRowProps) {
  const titleColor = tone === 'error' ? 'error' : 'text';
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text
            weight="medium"
            color={touchableProps.disabled ? 'secondary' : titleColor}>
            {title}
          </Text>
          {description ? (
            <Text variant="small" color="secondary">
              {description}
            </Text>
          ) : null}
        </View>
        {badge}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" size={24} color="secondary" />
      ) : (
        trailing
      )}
    </>
  );

  return onPress ? (
    <Touchable
      {...touchableProps}
      onPress={() => onPress()}
      style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.small,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.tiny,
  },
  texts: {flexGrow: 1, flexShrink: 1, maxWidth: '100%'},
});
