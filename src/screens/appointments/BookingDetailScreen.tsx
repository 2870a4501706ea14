import {Header, Screen} from '../../components';

export function BookingDetailScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
