import type { FigureKind } from '../figure';
import { isYear } from './number';
import type { Match, TokenStream } from './tokenStream';

/** The scale and the currency or unit of an amount. */
export interface Measure {
  kind: FigureKind;
  /** Empty for a plain number. */
  unit: string;
  exponent: number;
  next: number;
}

const PERCENT_UNITS = new Set(['%', '‰', 'pp', 'bps']);
const TIME_UNITS = new Set('ms second minute hour day workday week month quarter year'.split(' '));
/** Any other single letter is a unit only when it touches its number. */
const DETACHABLE_LETTERS = new Set('kmbhtju');

function matchSuffix(stream: TokenStream, index: number, role: 'scale' | 'unit'): Match | null {
  const match = stream.matchTerm(index, role);
  if (!match || stream.continuesWord(match.next) || stream.matchTerm(index, 'idiom')) return null;
  const { type, text, gap } = stream.getToken(index);
  if (type !== 'word' || text.length > 1 || match.next > index + 1 || gap === 'none') return match;
  const beginsOtherWord =
    stream.getToken(match.next).gap === 'hyphen' ||
    stream.isAttached(match.next, '&') ||
    stream.isAttached(match.next, "'") ||
    stream.matchTerm(index, 'rangeTo');
  return DETACHABLE_LETTERS.has(text) && !beginsOtherWord ? match : null;
}

export function readCurrency(stream: TokenStream, index: number): Measure | null {
  const match = stream.matchTerm(index, 'currency');
  if (!match) return null;
  const [unit = '', exponent = 0] = match.value.split(':');
  return { kind: 'money', unit, exponent: Number(exponent), next: match.next };
}

/** In "2024 EUR 5M" and "3 $5 notes", the currency belongs to the second number. */
function isPrefixOfNextNumber(stream: TokenStream, index: number, currency: Measure): boolean {
  if (stream.isAttached(index) || stream.getToken(currency.next).type !== 'number') return false;
  return stream.isAttached(currency.next) || isYear(stream.getToken(index - 1).text);
}

function getUnitKind(unit: string): FigureKind {
  if (PERCENT_UNITS.has(unit)) return 'percent';
  return TIME_UNITS.has(unit) ? 'duration' : 'quantity';
}

/** Reads what follows a number. `next` equals `first` when there is no scale, currency or unit. */
export function readMeasure(stream: TokenStream, first: number): Measure {
  const scale = matchSuffix(stream, first, 'scale');
  const outerScale = scale?.value === '3' ? matchSuffix(stream, scale.next, 'scale') : null;
  const exponent = Number(scale?.value ?? 0) + Number(outerScale?.value ?? 0);
  const next = (outerScale ?? scale)?.next ?? first;

  const currencyIndex =
    stream.getToken(next - 1).type === 'word' ? stream.skipTerm(next, 'linker') : next;
  const currency = readCurrency(stream, currencyIndex);
  if (currency && !isPrefixOfNextNumber(stream, currencyIndex, currency)) {
    return { ...currency, exponent: exponent + currency.exponent };
  }
  const unit = matchSuffix(stream, stream.skipTerm(next, 'unitModifier'), 'unit');
  if (unit) return { kind: getUnitKind(unit.value), unit: unit.value, exponent, next: unit.next };
  return { kind: 'quantity', unit: '', exponent, next };
}

/** Whether the number that ends before `index` stands alone, and so can be a day, week or year. */
export function endsBareNumber(stream: TokenStream, index: number): boolean {
  return !stream.continuesWord(index) && readMeasure(stream, index).next === index;
}

/** Returns the unit of time in "/mo" or "per month". */
export function readRate(stream: TokenStream, index: number): string | undefined {
  const marker = stream.matchTerm(index, 'rateMarker');
  const unit = marker && matchSuffix(stream, marker.next, 'unit');
  return unit && TIME_UNITS.has(unit.value) ? unit.value : undefined;
}
