import type {ReactNode} from 'react';
import {createStyles, minTouchSize, radii, type Colors} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Use `onPrimary` in a header. */
  color?: keyof Colors;
  tonal?: boolean;
  disabled?: boolean;
  /** An overlay, such as a count. */
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'link',
  tonal,
  disabled,
  children,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, tonal && styles.tonal]}>
      <Icon
        name={icon}
        size={tonal ? 20 : 24}
        color={disabled ? 'control' : color}
      />
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  button: {
    width: minTouchSize,
    height: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tonal: {borderRadius: radii.control, backgroundColor: colors.tint},
}));
