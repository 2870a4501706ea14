import {Header, Screen} from '../../components';

export function RescheduleScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
