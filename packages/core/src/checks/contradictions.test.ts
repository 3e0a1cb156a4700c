import { checkBody, listFlags } from '../../../../test/support/checkBody';
import { FLAG_REASONS } from './reasons';

describe('a figure that the notes contradict', () => {
  it.each([
    ['churn 3%\nhiring is slow this year\nchurn is 5%', 'Churn is 3%.', '3%', '5%'],
    ['revenue 4.2M, churn 3%\nchurn 5%', 'Churn is 5%.', '5%', '3%'],
    ['headcount 48\nnew office works well\nheadcount is 52', 'Headcount is 48.', '48', '52'],
    ['launch on 14 March\nlaunch 21 March', 'The launch is on 21 March.', '21 March', '14 March'],
    ['Tom says churn is 3%, Ana says churn is 5%', 'Churn is 3%.', '3%', '5%'],
    ['headcount 120 (or 125?)', 'Headcount is 120.', '120', '125'],
    ['cost is 40k or 45k', 'The cost is 40k.', '40k', '45k'],
  ])('is flagged in %j', (notes, body, figure, otherFigure) => {
    expect(listFlags(checkBody(notes, body))).toEqual([
      [figure, FLAG_REASONS.contradicted(otherFigure)],
    ]);
  });

  it.each([
    ['Q2 churn 3%\nQ3 churn 5%', 'Q2 churn was 3%.'],
    ['churn 3%\nchurn last year 5%', 'Churn is 3%.'],
    ['churn 3%\nchurn up 1%', 'Churn is 3%.'],
    ['Leeds: churn 3%\nPorto: churn 5%', 'Churn in Leeds is 3%.'],
    ['## Leeds\n- churn 3%\n## Porto\n- churn 5%', 'Churn in Leeds is 3%.'],
    ['Option A\ncost 400k\nOption B\ncost 600k', 'Option A costs 400k.'],
    ['option 1 costs 400k\noption 2 costs 600k', 'Option 1 costs 400k.'],
    ['phase 1 ends 3 May\nphase 2 ends 9 June', 'Phase 1 ends on 3 May.'],
    ['invoice 400k\ninvoice 250k\ninvoice 90k', 'One invoice is for 400k.'],
  ])('is not claimed for %j', (notes, body) => {
    expect(checkBody(notes, body).flags).toEqual([]);
  });
});
