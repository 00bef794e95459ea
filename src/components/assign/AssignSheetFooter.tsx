import type { ReactElement } from 'react';
import { getAgeInYear, getAgeMatch } from '@sunweeks/domain/ages';
import type { Camp } from '@sunweeks/domain/camp';
import type { SessionFit } from '@sunweeks/domain/sessionFit';
import type { Child } from '@sunweeks/domain/userDocuments';
import { Button } from '../common/Button';
import { AgeWarning, ConflictNotice } from './AssignmentNotices';

interface AssignSheetFooterProps {
  camp: Camp;
  child: Child;
  year: number;
  /** Undefined while no session is selected. */
  fit: SessionFit | undefined;
  onAssign: () => void;
}

export function AssignSheetFooter({
  camp,
  child,
  year,
  fit,
  onAssign,
}: AssignSheetFooterProps): ReactElement {
  const age = getAgeInYear(child.birth_year, year);

  function getButtonLabel(): string {
    if (fit === undefined) {
      return 'Choose a session';
    }
    if (fit.status === 'assigned') {
      return 'Already in the plan';
    }
    const hasWarning =
      fit.status === 'clash' ||
      fit.status === 'possible_clash' ||
      getAgeMatch(camp, age) === 'none';
    return hasWarning ? 'Assign anyway' : `Assign to ${child.first_name}`;
  }

  return (
    <>
      <AgeWarning camp={camp} childName={child.first_name} age={age} year={year} />
      <ConflictNotice childName={child.first_name} conflicts={fit?.conflicts ?? []} />
      <Button
        label={getButtonLabel()}
        isDisabled={fit === undefined || fit.status === 'assigned'}
        onPress={onAssign}
      />
    </>
  );
}
