import {Header, Screen} from '../../components';

export function StaffBookingDetailScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
