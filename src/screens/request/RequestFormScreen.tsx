import {Header, Screen} from '../../components';

export function RequestFormScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
