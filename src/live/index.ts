export {LiveProvider, useLiveSlots} from './LiveProvider';
export type {OpenSocket} from './socket';
export {useIsForeground} from './useIsForeground';
