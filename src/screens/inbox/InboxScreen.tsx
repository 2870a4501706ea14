import {Header, Screen} from '../../components';

export function InboxScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
