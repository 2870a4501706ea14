import {Header, Screen} from '../../components';

export function NotificationsScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
