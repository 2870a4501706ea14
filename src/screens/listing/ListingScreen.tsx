import {Header, Screen} from '../../components';

export function ListingScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
