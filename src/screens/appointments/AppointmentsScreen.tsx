import {Header, Screen} from '../../components';

export function AppointmentsScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
