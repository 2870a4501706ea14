import {Header, Screen} from '../../components';

export function ScheduleScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
