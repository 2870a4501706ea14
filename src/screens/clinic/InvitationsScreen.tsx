import {Header, Screen} from '../../components';

export function InvitationsScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
