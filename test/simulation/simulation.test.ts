import { describe, it } from 'vitest';
import { runSimulation } from './runSimulation';

/** `SIMULATION_SEEDS` is an inclusive range, such as `1-1000`, or one seed. */
function listSeeds(range = process.env.SIMULATION_SEEDS ?? '1-4') {
  const [firstSeed, lastSeed = firstSeed] = range.split('-').map(Number);
  return Array.from({ length: lastSeed - firstSeed + 1 }, (_, index) => firstSeed + index);
}

describe('two phones with lost messages, kills and backup restores', () => {
  it.each(listSeeds())('agree and lose nothing with seed %i', (seed) => runSimulation(seed));
});
