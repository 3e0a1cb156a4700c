import type { ParsedFigure } from '../figure';
import { formatQuantity, readAmount } from './amount';
import { readCurrency, readMeasure } from './amountSuffix';
import { isYear } from './number';
import type { TokenStream } from './tokenStream';

/**
 * Reads "$(0.8)M", "(3)%" and "EBITDA (0.8M)" as negative. After other words, as in
 * "hosting ($400)", parentheses only enclose an aside.
 */
export function readAccountingAmount(stream: TokenStream, first: number): ParsedFigure | null {
  const currency = readCurrency(stream, first);
  const openingIndex = currency?.next ?? first;
  const amount = stream.getToken(openingIndex).text === '(' && readAmount(stream, openingIndex + 1);
  if (!amount || !stream.isAttached(amount.next, ')')) return null;
  if (amount.quantity.isNegative || amount.kind === 'duration' || amount.doubt) return null;

  const afterClosing = amount.next + 1;
  const measure = readMeasure(stream, afterClosing);
  const suffix = stream.isAttached(afterClosing) && measure.next > afterClosing ? measure : null;
  const leader = stream.matchTerm(first - 1, 'accountingLeader');
  if (isYear(amount.text) || !(currency || suffix || leader)) return null;

  const { kind, unit = '' } = currency ?? (suffix?.unit ? suffix : amount);
  const exponent = amount.quantity.exponent + (currency?.exponent ?? 0) + (suffix?.exponent ?? 0);
  const key = formatQuantity({
    isNegative: true,
    decimal: amount.quantity.decimal,
    exponent,
    unit,
  });
  const figure = { ...stream.createFigure(kind, key, first, suffix?.next ?? afterClosing), unit };
  return currency || suffix ? figure : { ...figure, parts: [amount] };
}
