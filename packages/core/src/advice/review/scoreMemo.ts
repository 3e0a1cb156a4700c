import type { CheckedMemo, Review, ReviewCheck } from '../../records';
import { collectFindings } from './collectFindings';
import type { CheckName, Finding } from './finding';

type Category = ReviewCheck['category'];
type Scores = Pick<Review, Category | 'overall' | 'checks'>;

/** Points of the overall score for each point of a sub-score. They add up to 10. */
export const SCORE_WEIGHTS: Record<Category, number> = { ask: 4, evidence: 3, risks: 3 };
export const MAX_SUB_SCORE = 10;

const CHECKS: Record<CheckName, readonly [Category, passedLabel: string, failedLabel?: string]> = {
  decision: ['ask', 'Names a decision or request', 'No decision or request'],
  noRequest: ['ask', 'Says that nothing is requested'],
  amount: ['ask', 'Names an amount', 'No amount'],
  optionCost: ['ask', "Names the recommendation's cost", 'No cost beside the recommendation'],
  deadline: ['ask', 'Names a date', 'No date'],
  opening: ['ask', 'Appears in the opening section', 'Missing from the opening section'],
  anyFigure: ['evidence', 'Reports figures', 'No result has a figure'],
  claim: ['evidence', 'Backed by a figure', 'Claim with no figure'],
  flag: ['evidence', 'Matches your notes', 'Still flagged in the memo'],
  anyRisk: ['risks', 'Covers the risks', 'No risk named'],
  riskOwner: ['risks', 'Risk has an owner', 'Risk with no owner'],
  actionOwner: ['risks', 'Action has an owner', 'Action with no owner'],
  noOwnerless: ['risks', 'No risk or action lacks an owner'],
};

/** Each sub-score is the share of its checks that pass. */
export function scoreFindings(findings: readonly Finding[]): Scores {
  const checks = findings.map(({ checkName, isPassed, subject }): ReviewCheck => {
    const [category, passedLabel, failedLabel = passedLabel] = CHECKS[checkName];
    // The ask's checks share one sentence, which the first of them shows.
    const showsSentence = category !== 'ask' || checkName === 'decision';
    const sentence = showsSentence && subject ? subject.text : null;
    return { category, label: isPassed ? passedLabel : failedLabel, isPassed, sentence };
  });
  function getSubScore(category: Category): number {
    const categoryChecks = checks.filter((check) => check.category === category);
    const passedCount = categoryChecks.filter(({ isPassed }) => isPassed).length;
    // Rounded down, so that only a category with no failed check scores in full.
    return Math.floor((MAX_SUB_SCORE * passedCount) / categoryChecks.length);
  }
  const [ask, evidence, risks] = [
    getSubScore('ask'),
    getSubScore('evidence'),
    getSubScore('risks'),
  ];
  const overall =
    ask * SCORE_WEIGHTS.ask + evidence * SCORE_WEIGHTS.evidence + risks * SCORE_WEIGHTS.risks;
  return { overall, ask, evidence, risks, checks };
}

export function scoreMemo(memo: CheckedMemo): Scores {
  return scoreFindings(collectFindings(memo));
}
