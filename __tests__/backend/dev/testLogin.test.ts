import { doRangesOverlap } from '@sunweeks/domain/calendarDate';
import { generateFictionalCatalog } from '../../../dev/catalog/generateFictionalCatalog';
import { buildTestAccountSeed } from '../../../dev/seed/testLogin';

describe('buildTestAccountSeed', () => {
  it('assigns only camps of the fictional catalog', () => {
    const assignments = buildTestAccountSeed(2026).children.flatMap(child => child.assignments);

    expect(generateFictionalCatalog({ campCount: 20, year: 2026 })).toEqual(
      expect.arrayContaining(assignments.map(assignment => assignment.camp)),
    );
  });

  it.each([2026, 2027, 2028, 2029, 2030])('plans exactly one clash in %i', year => {
    const clashingAssignments = buildTestAccountSeed(year).children.flatMap(({ assignments }) =>
      assignments.filter(left =>
        assignments.some(right => left !== right && doRangesOverlap(left.session, right.session)),
      ),
    );

    expect(clashingAssignments.map(({ camp }) => camp.name)).toEqual([
      'Riverfront Rocket Lab',
      'Code Cabin',
    ]);
  });
});
