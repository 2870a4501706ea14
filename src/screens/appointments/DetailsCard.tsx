import {View} from 'react-native';
import {Card, Text} from '../../components';

/** Labelled values. It leaves out empty ones, and shows nothing if all are empty. */
export function DetailsCard({
  details,
}: {
  details: {label: string; value: string | undefined}[];
}) {
  const presentDetails = details.filter(({value}) => value);
  if (presentDetails.length === 0) {
    return null;
  }
  return (
    <Card>
      {presentDetails.map(({label, value}) => (
        <View accessible key={label}>
          <Text variant="small" color="secondary">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </Card>
  );
}
