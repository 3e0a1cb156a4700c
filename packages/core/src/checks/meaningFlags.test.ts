import { checkBody, listFlags } from '../../../../test/support/checkBody';
import { FLAG_REASONS } from './reasons';

describe('a negation', () => {
  it.each([
    ['en', 'contract not signed', 'The contract is signed.'],
    ['en', "we won't renew the lease", 'We will renew the lease.'],
    ['en', 'no data was lost', 'Data was lost.'],
    ['no', 'avtalen er ikke signert', 'Avtalen er signert.'],
    ['sv', 'avtalet är inte signerat', 'Avtalet är signerat.'],
    ['da', 'aftalen er ikke underskrevet', 'Aftalen er underskrevet.'],
    ['de', 'Vertrag nicht unterschrieben', 'Der Vertrag ist unterschrieben.'],
    ['fr', 'contrat pas signé', 'Le contrat est signé.'],
    ['es', 'contrato no firmado', 'El contrato está firmado.'],
    ['it', 'contratto non firmato', 'Il contratto è firmato.'],
    ['nl', 'contract niet getekend', 'Het contract is getekend.'],
    ['pt', 'contrato não assinado', 'O contrato está assinado.'],
  ])('is flagged when lost in %s: %j', (language, notes, body) => {
    expect(listFlags(checkBody(notes, body, { language }))).toEqual([
      [body, FLAG_REASONS.changedMeaning(notes)],
    ]);
  });

  it('is flagged when a translation loses it beside a figure', () => {
    const { flags } = checkBody(
      'styret har ikke godkjent €250k, og det er et problem for oss',
      'The board approved €250k.',
    );
    expect(flags.map(({ reason }) => reason)).toEqual([
      FLAG_REASONS.changedMeaning('styret har ikke godkjent €250k'),
    ]);
  });

  it('is flagged when the sentence keeps only another one', () => {
    const { flags } = checkBody(
      'no data lost, backup not tested',
      'No data was lost, and the backup was tested.',
    );
    expect(flags.map(({ reason }) => reason)).toEqual([
      FLAG_REASONS.changedMeaning('backup not tested'),
    ]);
  });

  it.each([
    ['contract not signed', 'The contract has not been signed.'],
    ['contract not signed', 'The contract has yet to be signed.'],
    ['contract drafted, not signed', 'The contract is drafted.'],
    ['we have no backup supplier', 'The company lacks a backup supplier.'],
    ["didn't hit the sales target", 'The team missed the sales target.'],
    ['no layoffs, no closures', 'There will be no layoffs or closures.'],
    ['contract not signed on Monday\ncontract signed now', 'The contract is signed.'],
    ['not only sales but also margin improved', 'Sales and margin improved.'],
    ['cannot ship without legal approval', 'Shipping requires legal approval.'],
    ["launch won't happen until June", 'The launch will happen in June.'],
  ])('is not demanded for %j and %j', (notes, body) => {
    expect(checkBody(notes, body).flags).toEqual([]);
  });
});

describe('an open point', () => {
  const notes = 'should we drop the reseller deal? not decided';

  it.each([
    'We will drop the reseller deal.',
    'We should drop the reseller deal.',
    'We plan to drop the reseller deal.',
    'We will not drop the reseller deal.',
    'We recommend dropping the reseller deal.',
    'The reseller deal stays.',
  ])('is flagged when the memo settles it: %s', (body) => {
    expect(listFlags(checkBody(notes, body))).toEqual([[body, FLAG_REASONS.stillOpen]]);
  });

  it.each([
    'Whether to drop the reseller deal is not decided.',
    'No decision has been made on the reseller deal.',
    'A decision on the reseller deal has not been made.',
    'Dropping the reseller deal is under consideration.',
    'The future of the reseller deal is yet to be decided.',
    'Should we drop the reseller deal? Not decided.',
  ])('is not flagged while it stays open: %s', (body) => {
    expect(checkBody(notes, body).flags).toEqual([]);
  });

  it('is flagged when a question mark stood on a fact', () => {
    expect(listFlags(checkBody('Maria leaving?', 'Maria is leaving.'))).toEqual([
      ['Maria is leaving.', FLAG_REASONS.stillOpen],
    ]);
  });

  it('is not claimed when the notes answer the question', () => {
    expect(checkBody('Is the audit done? Yes.', 'The audit is done.').flags).toEqual([]);
  });

  it('is flagged when a fact without a figure is TBC', () => {
    const { flags } = checkBody('offsite in Lisbon, TBC', 'The offsite is in Lisbon.');
    expect(flags.map(({ reason }) => reason)).toEqual([FLAG_REASONS.unconfirmed]);
  });

  it('is flagged when the next line leaves it open', () => {
    const { flags } = checkBody('reseller deal\nnot decided', 'We drop the reseller deal.');
    expect(flags.map(({ reason }) => reason)).toEqual([FLAG_REASONS.stillOpen]);
  });

  it.each([
    [
      'drop the reseller deal?\nlong debate\ndecided to drop the reseller deal',
      'We drop the reseller deal.',
    ],
    ['launch date TBC\nQ: When is the launch?\nA: 14 March', 'The launch date is 14 March.'],
    ['launch 14 March TBC\nQ: When is the launch?\nA: 14 March', 'The launch is on 14 March.'],
  ])('is not claimed once the notes settle it: %j', (settledNotes, body) => {
    expect(checkBody(settledNotes, body).flags).toEqual([]);
  });
});

describe("the author's hedge", () => {
  it.each([
    ['a bad deploy probably caused the outage', 'A bad deploy caused the outage.'],
    ['freight costs could rise 7%', 'Freight costs will increase by 7%.'],
    ['we may close the Leeds site', 'We will close the Leeds site.'],
  ])('is flagged when lost: %j', (notes, body) => {
    expect(listFlags(checkBody(notes, body))).toEqual([[body, FLAG_REASONS.changedMeaning(notes)]]);
  });

  it.each([
    ['freight costs could rise 7%', 'There is a risk of a 7% rise in freight costs.'],
    ['freight costs could rise, Tom is negotiating', 'Tom is negotiating freight costs.'],
    ['the 3 May launch went well', 'The launch went well.'],
    ['we could not ship the app', 'The app was not shipped.'],
  ])('is not demanded for %j', (notes, body) => {
    expect(checkBody(notes, body).flags).toEqual([]);
  });
});
