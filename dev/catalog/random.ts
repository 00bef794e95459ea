import { faker } from '@faker-js/faker/locale/base';
import { v4 as createUuidV4 } from 'uuid';

export interface Weighted<Value> {
  weight: number;
  value: Value;
}

/** Restarts the sequence that every other function of this module draws from. */
export function setRandomSeed(seed: number): void {
  faker.seed(seed);
}

export function drawBoolean(probability: number): boolean {
  return faker.datatype.boolean(probability);
}

/** Both bounds are inclusive. */
export function drawInteger(min: number, max: number): number {
  return faker.number.int({ min, max });
}

export function drawFloat(min: number, max: number): number {
  return faker.number.float({ min, max });
}

export function drawElement<Element>(elements: readonly Element[]): Element {
  return faker.helpers.arrayElement(elements);
}

/** Returns at most `count` distinct elements, in their original order. */
export function drawElements<Element>(elements: readonly Element[], count: number): Element[] {
  const drawnElements = faker.helpers.arrayElements(elements, count);
  return elements.filter(element => drawnElements.includes(element));
}

export function drawWeighted<Value>(options: readonly Weighted<Value>[]): Value {
  return faker.helpers.weightedArrayElement(options);
}

/** Takes 4 draws, where `faker.string.uuid` takes 31. */
export function drawUuid(): string {
  const words = new Uint32Array(4).map(() => drawInteger(0, 0xffffffff));
  return createUuidV4({ random: new Uint8Array(words.buffer) });
}
