import {Header, Screen} from '../../components';

export function SavedProvidersScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
