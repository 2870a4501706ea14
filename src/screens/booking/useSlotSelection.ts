import {useState} from 'react';
import type {Slot, SlotDay} from '../../api';
import {listSlots} from './slotDays';

/** Holds the chosen start. `slot` is undefined once `days` no longer offers it. */
export function useSlotSelection(
  days: SlotDay[] | undefined,
  initialStart?: string,
) {
  const [selectedStart, setSelectedStart] = useState(initialStart);
  return {
    selectedStart,
    slot: listSlots(days).find(({start}) => start === selectedStart),
    selectSlot: (slot: Slot | undefined) => setSelectedStart(slot?.start),
  };
}

export type SlotSelection = ReturnType<typeof useSlotSelection>;
