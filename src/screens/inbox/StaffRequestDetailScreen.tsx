import {Header, Screen} from '../../components';

export function StaffRequestDetailScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
