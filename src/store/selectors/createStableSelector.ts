import { weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../storeTypes';

/** Creates a memoised selector that returns its previous result while `isEqual` accepts it. */
export function createStableSelector<Input, Result>(
  selectInput: (state: RootState) => Input,
  computeResult: (input: Input) => Result,
  isEqual: (left: Result, right: Result) => boolean,
): (state: RootState) => Result {
  const memoizedCompute = weakMapMemoize(computeResult, { resultEqualityCheck: isEqual });
  return state => memoizedCompute(selectInput(state));
}
