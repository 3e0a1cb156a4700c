import { buildVersion } from '../../../../test/support/recordBuilders';
import { compareVersions } from './compareVersions';

const NOTES = 'revenue 4.2M, cash 11.8M, close 14 March';

function compareSections(oldBodies, newBodies) {
  const [oldVersion, newVersion] = [oldBodies, newBodies].map((bodiesByHeading) => {
    const sections = Object.entries(bodiesByHeading).map(([heading, body]) => ({ heading, body }));
    return buildVersion({ title: 'Results', sections });
  });
  return compareVersions(oldVersion, newVersion, NOTES);
}

test('equal versions have no changes', () => {
  expect(compareSections({ Summary: 'Cash held.' }, { Summary: 'Cash held.' }).hasChanges).toBe(
    false,
  );
});

test('each dropped figure is reported once', () => {
  const { droppedFigures } = compareSections(
    { Summary: 'Cash is 11.8M. We close 14 March.', Cash: 'Cash is 11.8M.' },
    { Summary: 'Cash held.', Cash: '' },
  );
  expect(droppedFigures).toEqual(['11.8M', '14 March']);
});

test('a figure that moved to another section is not dropped', () => {
  const { droppedFigures } = compareSections(
    { Summary: 'Cash is 11.8M.', Cash: '' },
    { Summary: '', Cash: 'Cash is 11.8M.' },
  );
  expect(droppedFigures).toEqual([]);
});

test('a figure is not kept by a longer one that holds its digits', () => {
  const { droppedFigures } = compareSections(
    { Summary: 'It is 4.2M.' },
    { Summary: 'It is 14.2M.' },
  );
  expect(droppedFigures).toEqual(['4.2M']);
});

test('sections of different formats are paired by heading', () => {
  const { sections } = compareSections(
    { Summary: 'Cash held.', Risks: 'None.' },
    { Risks: 'None.', Requests: 'None.' },
  );
  expect(sections.flatMap(({ heading }) => heading)).toEqual([
    { kind: 'removed', text: 'Summary' },
    { kind: 'unchanged', text: 'Risks' },
    { kind: 'added', text: 'Requests' },
  ]);
});
