import {View, type ViewProps} from 'react-native';
import {createStyles, radii, shadows, spacing} from '../theme';
import {Touchable} from './Touchable';

interface CardProps extends ViewProps {
  /** For a card of ListRows, which bring their own vertical padding. */
  list?: boolean;
  /** Makes the card one button, which must not contain other controls. */
  onPress?(): void;
}

export function Card({list, onPress, style, ...props}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, list && styles.list, style];
  return onPress ? (
    <Touchable {...props} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({colors}) => ({
  card: {
    gap: spacing.gap,
    padding: spacing.margin - 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  list: {gap: 0, paddingVertical: spacing.tiny},
  divider: {height: 1, backgroundColor: colors.border},
}));
