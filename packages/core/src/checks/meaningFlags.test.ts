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
      [body, FLAG_REASONS.lostNegation(notes)],
    ]);
  });

  it('is flagged when the sentence keeps only another one', () => {
    const { flags } = checkBody(
      'no data lost, backup not tested',
      'No data was lost, and the backup was tested.',
    );
    expect(flags.map(({ reason }) => reason)).toEqual([
      FLAG_REASONS.lostNegation('backup not tested'),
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

  it("is flagged when the memo drops the author's hedge", () => {
    const { flags } = checkBody(
      'a bad deploy probably caused the outage',
      'A bad deploy caused the outage.',
    );
    expect(flags.map(({ reason }) => reason)).toEqual([FLAG_REASONS.lostQualifier('probably')]);
  });
});
