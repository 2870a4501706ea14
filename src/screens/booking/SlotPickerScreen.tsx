import {Header, Screen} from '../../components';

export function SlotPickerScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
