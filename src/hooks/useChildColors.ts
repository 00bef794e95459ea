import { selectChildren } from '../store/selectors/documentSelectors';
import { getChildColors, type ColorPair } from '../theme';
import { useAppSelector } from './useAppStore';

/** Derives a child's colours from the child's index in the family. */
export function useChildColors(childId: string): ColorPair {
  const index = useAppSelector(state =>
    selectChildren(state).findIndex(child => child.id === childId),
  );
  return getChildColors(index);
}
