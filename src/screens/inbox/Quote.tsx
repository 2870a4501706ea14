import {View} from 'react-native';
import {Text} from '../../components';
import {createStyles, radii, spacing} from '../../theme';

/** Text that a patient or a colleague wrote. It shows nothing without `text`. */
export function Quote({
  label,
  text,
}: {
  label?: string;
  text: string | undefined;
}) {
  const styles = useStyles();
  return text ? (
    <View accessible style={styles.quote}>
      {label && (
        <Text variant="caption" weight="medium" color="secondary">
          {label}
        </Text>
      )}
      <Text variant="small">{text}</Text>
    </View>
  ) : null;
}

const useStyles = createStyles(({colors}) => ({
  quote: {
    gap: 2,
    padding: spacing.gap,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
