import { hash } from 'node:crypto';
import { HOUR, MINUTE, QUARTER } from './lotState';

const PLATES = ['AA1', 'BB2', 'CC3', 'DD4', 'EE5', 'FF6', 'GG7', 'HH8'];

/** A reproducible source of choices. */
export function createRandom(seed) {
  let drawCount = 0;
  const drawInteger = (min, max) =>
    min + (hash('md5', `${seed}:${drawCount++}`, 'buffer').readUInt32BE() % (max - min + 1));
  const drawChance = (percent) => drawInteger(1, 100) <= percent;
  const drawItem = (items) =>
    items.length > 0 ? items[drawInteger(0, items.length - 1)] : undefined;
  /** Whole quarter hours, and one time in four some minutes more. */
  const drawDuration = (minQuarters, maxQuarters) =>
    drawInteger(minQuarters, maxQuarters) * QUARTER +
    (drawChance(25) ? drawInteger(1, 14) * MINUTE : 0);

  return {
    drawInteger,
    drawChance,
    drawItem,
    drawDuration,
    /** Usually an item that satisfies `isSuitable`; otherwise any, so that refusals are covered. */
    drawLikelyItem: (items, isSuitable) =>
      drawItem(drawChance(85) ? items.filter(isSuitable) : items),
    drawPlates(plateCount) {
      const firstIndex = drawInteger(0, PLATES.length - plateCount);
      return PLATES.slice(firstIndex, firstIndex + plateCount);
    },
    drawStay(now) {
      const start = now - (now % HOUR) + drawDuration(0, 32);
      const end = start + (drawChance(2) ? drawDuration(96, 200) : drawDuration(4, 14));
      return { start, end, equipment: drawChance(85) ? 'chassis40' : 'reefer53' };
    },
  };
}
