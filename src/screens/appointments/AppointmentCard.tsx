import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ProviderSummary} from '../../api';
import {
  Card,
  getSpecialtyIcon,
  IconTile,
  Text,
  Touchable,
} from '../../components';
import {useCatalog} from '../../hooks/useCatalog';
import {createStyles, spacing} from '../../theme';
import {toLocalTime} from '../../utils/time';

interface AppointmentCardProps {
  provider: ProviderSummary;
  start?: string;
  /** Lines under the provider's name. Empty ones are left out. */
  details: (string | false | undefined)[];
  badge: ReactNode;
  onPress(): void;
  /** Controls, which lie outside the pressable summary. */
  children?: ReactNode;
}

export function AppointmentCard({
  provider,
  start,
  details,
  badge,
  onPress,
  children,
}: AppointmentCardProps) {
  const styles = useStyles();
  const specialty = useCatalog().findSpecialty(provider.specialtyIds[0]);

  return (
    <Card>
      <Touchable role="button" onPress={() => onPress()} style={styles.summary}>
        <View style={styles.leading}>
          {start && <Text weight="bold">{toLocalTime(start)}</Text>}
          <IconTile icon={getSpecialtyIcon(specialty?.slug)} />
        </View>
        <View style={styles.details}>
          <Text weight="bold">{provider.name}</Text>
          {details.filter(Boolean).map((line, index) => (
            <Text
              key={index}
              variant="small"
              color="secondary"
              numberOfLines={2}>
              {line}
            </Text>
          ))}
          <View style={styles.badge}>{badge}</View>
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  summary: {flexDirection: 'row', gap: spacing.gap},
  leading: {minWidth: 46, alignItems: 'center', gap: 6},
  details: {
    flex: 1,
    gap: 2,
    paddingLeft: spacing.gap,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  badge: {marginTop: spacing.tiny},
}));
