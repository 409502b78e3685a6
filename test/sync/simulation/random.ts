import { createHash } from 'node:crypto';

export function createRandom(seed: number) {
  let drawCount = 0;

  /** Returns an integer in [0, `bound`). */
  function drawInteger(bound: number): number {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() % bound;
  }

  function drawItem<Item>(items: readonly Item[]): Item {
    return items[drawInteger(items.length)] as Item;
  }

  function drawWeighted<Item>(weightedItems: readonly [weight: number, item: Item][]): Item {
    return drawItem(weightedItems.flatMap(([weight, item]) => Array<Item>(weight).fill(item)));
  }

  return { drawInteger, drawItem, drawWeighted };
}

export type Random = ReturnType<typeof createRandom>;
