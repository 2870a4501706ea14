import {Header, Screen} from '../../components';

export function ProfileScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
