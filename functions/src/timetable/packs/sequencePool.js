import { IntegerList } from './columns.js';

function hashOf(sequence) {
  let hash = sequence.length;
  for (let index = 0; index < sequence.length; index++) {
    hash = Math.imul(hash ^ sequence[index], 0x9e3779b1) ^ (hash >>> 15);
  }
  return hash >>> 2;
}

/** Holds each distinct sequence of integers once, after its length. */
export function createSequencePool() {
  const list = new IntegerList();
  const positions = new Map();

  function isAt(position, sequence) {
    const { items } = list;
    if (items[position - 1] !== sequence.length) return false;
    for (let index = 0; index < sequence.length; index++) {
      if (items[position + index] !== sequence[index]) return false;
    }
    return true;
  }

  return {
    /** Gives the position in `values()` at which the sequence starts. */
    add(sequence) {
      let slot = hashOf(sequence);
      for (let taken; (taken = positions.get(slot)) !== undefined; slot++) {
        if (isAt(taken, sequence)) return taken;
      }
      list.push(sequence.length);
      const position = list.length;
      for (let index = 0; index < sequence.length; index++) list.push(sequence[index]);
      positions.set(slot, position);
      return position;
    },
    values: () => list.values(),
  };
}
