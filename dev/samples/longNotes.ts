const SITES = [
  'Leeds',
  'Porto',
  'Ghent',
  'Aarhus',
  'Lyon',
  'Turin',
  'Malmö',
  'Bremen',
  'Cork',
  'Graz',
];
const TEAMS = ['packing', 'dispatch', 'maintenance', 'quality', 'reception', 'planning', 'night'];
const ROUTINE_UPDATES: readonly ((site: string, team: string, count: number) => string)[] = [
  (site, team, count) =>
    `${site}: the ${team} team closed ${count} work orders, in line with a normal week.`,
  (site, team) =>
    `${site} reports that the ${team} rota was published and nobody raised objections.`,
  (site, team, count) => `${count} people from ${team} attended the refresher course in ${site}.`,
  (site, team) =>
    `The ${team} lead in ${site} walked us through the new noticeboard and the tidied stores.`,
  (site, team, count) =>
    `${site} counted ${count} pallets in the ${team} area during the usual stock check.`,
  (site, team) =>
    `General chat about how ${team} in ${site} hands over between shifts, nothing new.`,
  (site, team) => `Visitors toured ${site} and spent the afternoon with the ${team} team.`,
];

/** Routine site updates of at most `characterCount` characters. Equal seeds give equal notes. */
export function buildLongNotes(characterCount: number, seed: number): string {
  let state = seed + 1;
  // The Park-Miller generator.
  const getRandomIndex = (length: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % length;
  };
  const pickItem = <Item>(items: readonly Item[]) => items[getRandomIndex(items.length)] as Item;

  let notes = '';
  for (;;) {
    const line = pickItem(ROUTINE_UPDATES)(
      pickItem(SITES),
      pickItem(TEAMS),
      20 + getRandomIndex(380),
    );
    if (notes.length + line.length > characterCount) return notes.trimEnd();
    notes += `${line}\n`;
  }
}

/** Spreads the lines of `notes` evenly from the start to the end of routine site updates. */
export function padNotes(notes: string, characterCount: number, seed: number): string {
  const lines = notes.split('\n');
  const paddingLength = Math.floor((characterCount - notes.length) / (lines.length - 1)) - 1;
  return lines
    .map((line, index) =>
      index === 0 ? line : `${buildLongNotes(paddingLength, seed * 1000 + index)}\n${line}`,
    )
    .join('\n');
}
