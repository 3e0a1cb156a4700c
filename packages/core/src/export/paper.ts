/** The dimensions are in points. */
export interface Paper {
  name: string;
  width: number;
  height: number;
}

const A4: Paper = { name: 'A4', width: 595, height: 842 };
const LETTER: Paper = { name: 'US Letter', width: 612, height: 792 };
/** ISO 3166 codes. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaper(regionCode: string | null): Paper {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}
