const SLOT_COUNT = 150;

export interface TimerWheel<Value> {
  add: (value: Value) => void;
  remove: (value: Value) => void;
  stop: () => void;
}

/**
 * Passes each value to `handleBatch` once every `periodMs`, in batches that are spread evenly over
 * the period. A value keeps its slot, so adding and removing others does not change its interval.
 */
export function startTimerWheel<Value>(
  periodMs: number,
  handleBatch: (batch: Value[]) => void,
): TimerWheel<Value> {
  const slots = Array.from({ length: SLOT_COUNT }, () => new Set<Value>());
  let nextSlotIndex = 0;

  function handleSlot(slot: Set<Value>): void {
    if (slot.size > 0) handleBatch([...slot]);
  }

  function scheduleSlots(): void {
    for (const [index, slot] of slots.entries()) {
      setTimeout(handleSlot, (index * periodMs) / SLOT_COUNT, slot).unref();
    }
  }

  scheduleSlots();
  const periodTimer = setInterval(scheduleSlots, periodMs).unref();

  return {
    add(value) {
      slots[nextSlotIndex]?.add(value);
      nextSlotIndex = (nextSlotIndex + 1) % SLOT_COUNT;
    },
    remove(value) {
      for (const slot of slots) slot.delete(value);
    },
    stop() {
      clearInterval(periodTimer);
      for (const slot of slots) slot.clear();
    },
  };
}
