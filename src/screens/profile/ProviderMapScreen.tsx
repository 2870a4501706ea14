import {Header, Screen} from '../../components';

export function ProviderMapScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
