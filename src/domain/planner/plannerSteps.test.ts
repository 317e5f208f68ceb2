import { listPlannerSteps } from './plannerSteps';

describe('listPlannerSteps', () => {
  it('suggests 90, 60 and 14 days before expiry', () => {
    const dates = listPlannerSteps('2027-06-30', null, '2027-01-10').map(({ date }) => date);

    expect(dates).toEqual(['2027-04-01', '2027-05-01', '2027-06-16']);
  });

  it('moves a past suggestion to the current date', () => {
    const dates = listPlannerSteps('2027-01-30', null, '2027-01-10').map(({ date }) => date);

    expect(dates).toEqual(['2027-01-10', '2027-01-10', '2027-01-16']);
  });

  it('keeps the date of a finished step', () => {
    const [step] = listPlannerSteps('2027-01-30', { check: '2026-11-03' }, '2027-01-10');

    expect(step).toEqual({ kind: 'check', date: '2026-11-03', isDone: true });
  });
});
