import {Header, Screen} from '../../components';

export function TimeOffScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
