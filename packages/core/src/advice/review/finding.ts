import type { MemoStatement } from '../statements';

export type CheckName =
  | 'decision'
  | 'noRequest'
  | 'amount'
  | 'optionCost'
  | 'deadline'
  | 'opening'
  | 'anyFigure'
  | 'claim'
  | 'flag'
  | 'anyRisk'
  | 'riskOwner'
  | 'actionOwner'
  | 'noOwnerless';

export interface Finding {
  checkName: CheckName;
  isPassed: boolean;
  /** The sentence that was checked. */
  subject?: MemoStatement;
  /** Another sentence of the memo that holds the missing fact. */
  source?: MemoStatement;
}

/** Stays the same in later versions, while the checked sentence does. */
export function getFindingId({ checkName, subject }: Finding): string {
  return `${checkName} ${subject?.text ?? ''}`.trim();
}
