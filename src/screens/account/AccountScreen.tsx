import {Header, Screen} from '../../components';

export function AccountScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
