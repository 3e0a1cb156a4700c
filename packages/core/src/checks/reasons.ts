/** What the author reads under a flag. */
export const FLAG_REASONS = {
  corrected: (figure: string) => `Your notes correct this to ${figure}`,
  contradicted: (figure: string) => `Your notes also say ${figure}`,
  lostQualifier: (qualifier: string) => `Your notes add “${qualifier}”`,
  omittedCaveat: 'The memo leaves out this caveat',
  changedMeaning: (clause: string) => `Your notes say “${clause}”`,
  stillOpen: 'Your notes leave this open',
  unconfirmed: 'Your notes mark this as not confirmed',
  questioned: 'Your notes put a question mark on this',
  noOwner: 'Your notes name no owner for this action',
  otherOwner: (owner: string) => `Your notes give this to ${owner}`,
  unknownName: 'This name is not in your notes',
  removed: 'You removed this from an earlier version',
} as const;
