import {Header, Screen} from '../../components';

export function RequestDetailScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
