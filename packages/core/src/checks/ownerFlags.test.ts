import { checkBody, listFlags } from '../../../../test/support/checkBody';
import { FLAG_REASONS } from './reasons';

describe('an action with no owner', () => {
  it.each([
    ['en', 'Someone must call the bank.', 'Someone must call the bank.'],
    ['en', 'Someone must call the bank.', 'The bank must be called.'],
    ['en', 'Someone must call the bank.', 'The bank must be contacted.'],
    ['en', 'Tom sent the forecast. Someone must call the bank.', 'Tom will call the bank.'],
    ['en', 'need to renew the insurance', 'The insurance must be renewed.'],
    ['en', 'the lease needs to be renewed', 'The lease will be renewed.'],
    ['no', 'noen må ringe banken', 'Banken må ringes.'],
    ['sv', 'någon måste ringa banken', 'Banken måste ringas.'],
    ['da', 'nogen skal ringe til banken', 'Der skal ringes til banken.'],
    ['de', 'jemand muss die Bank anrufen', 'Die Bank muss angerufen werden.'],
    ['fr', "quelqu'un doit appeler la banque", 'La banque doit être appelée.'],
    ['es', 'alguien debe llamar al banco', 'Hay que llamar al banco.'],
    ['it', 'qualcuno deve chiamare la banca', 'Occorre chiamare la banca.'],
    ['nl', 'iemand moet de bank bellen', 'De bank moet gebeld worden.'],
    ['pt', 'alguém tem de ligar ao banco', 'É preciso ligar ao banco.'],
  ])('is flagged in %s: %j as %j', (language, notes, body) => {
    expect(listFlags(checkBody(notes, body, { language }))).toEqual([[body, FLAG_REASONS.noOwner]]);
  });

  it.each([
    ['Priya owes Tom the forecast by Friday.', 'Priya will send Tom the forecast by Friday.'],
    ['the lease must be signed by Dana', 'Dana must sign the lease.'],
    ['tom and ana need to renew the insurance', 'Tom and Ana will renew the insurance.'],
    ['someone must call the bank\nQ: Who calls the bank?\nA: Tom', 'Tom will call the bank.'],
    ['someone must call the bank\nTom said he will call the bank', 'Tom will call the bank.'],
    ['the bank raised its fees\nsomeone must call the bank', 'The bank raised its fees.'],
  ])('is not claimed for %j', (notes, body) => {
    expect(checkBody(notes, body).flags).toEqual([]);
  });
});

describe('an action that changes hands', () => {
  const notes = 'Priya owes Tom the forecast by Friday.\nElena owns the migration risk';

  it.each([
    ['Tom owes Priya the forecast by Friday.', 'Tom', 'Priya'],
    ['Tom will deliver the forecast by Friday.', 'Tom', 'Priya'],
    ['Priya owns the migration risk.', 'Priya', 'Elena'],
  ])('is flagged in %j', (body, name, owner) => {
    expect(listFlags(checkBody(notes, body))).toEqual([[name, FLAG_REASONS.otherOwner(owner)]]);
  });

  it.each([
    'Priya will send Tom the forecast by Friday.',
    'Tom will receive the forecast from Priya by Friday.',
  ])('is not claimed for %j', (body) => {
    expect(checkBody(notes, body).flags).toEqual([]);
  });
});
