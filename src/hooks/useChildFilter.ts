import { useState } from 'react';
import type { Child } from '@sunweeks/domain/userDocuments';
import { selectChildren } from '../store/selectors/documentSelectors';
import { useAppSelector } from './useAppStore';

/** Holds the selected child. It is null for all children, and once that child has been deleted. */
export function useChildFilter(): [Child | null, (childId: string | null) => void] {
  const [childId, setChildId] = useState<string | null>(null);
  const children = useAppSelector(selectChildren);
  return [children.find(child => child.id === childId) ?? null, setChildId];
}
