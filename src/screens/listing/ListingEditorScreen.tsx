import {Header, Screen} from '../../components';

export function ListingEditorScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
