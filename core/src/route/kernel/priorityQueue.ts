export interface PriorityQueue {
  push(item: number, priority: number): void;
  /** Removes the item with the lowest priority. The queue must not be empty. */
  pop(): number;
  /** The lowest priority, or `Infinity` when the queue is empty. */
  peekPriority(): number;
}

/** A binary heap. A worklet cannot call a library's. */
export function createPriorityQueue(): PriorityQueue {
  'worklet';
  const items: number[] = [];
  const priorities: number[] = [];
  let size = 0;

  function push(item: number, priority: number): void {
    let index = size++;
    while (index > 0) {
      const parent = (index - 1) >> 1;
      const parentPriority = priorities[parent]!;
      if (parentPriority <= priority) break;
      items[index] = items[parent]!;
      priorities[index] = parentPriority;
      index = parent;
    }
    items[index] = item;
    priorities[index] = priority;
  }

  function pop(): number {
    const topItem = items[0]!;
    size--;
    const lastPriority = priorities[size]!;
    let index = 0;
    for (let child = 1; child < size; child = 2 * index + 1) {
      if (child + 1 < size && priorities[child + 1]! < priorities[child]!) child++;
      const childPriority = priorities[child]!;
      if (childPriority >= lastPriority) break;
      items[index] = items[child]!;
      priorities[index] = childPriority;
      index = child;
    }
    items[index] = items[size]!;
    priorities[index] = lastPriority;
    return topItem;
  }

  return { push, pop, peekPriority: () => (size > 0 ? priorities[0]! : Infinity) };
}
