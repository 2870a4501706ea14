import {Header, Screen} from '../../components';

export function SearchScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
