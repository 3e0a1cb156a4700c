import { TOUGH_QUESTION_COUNT } from '../../records';
import type { Challenge } from './findChallenges';

/** Each penalty moves a challenge this many positions down the list. */
const SAME_SUBJECT_PENALTY = 12;
const SAME_QUESTION_PENALTY = 5;
/** For each unanswered question already in the set. A rehearsal needs answers too. */
const UNANSWERED_PENALTY = 4;

function getPenalty(challenge: Challenge, selected: readonly Challenge[]): number {
  return selected.reduce((penalty, other) => {
    const sharesSubject =
      (challenge.subject !== null && challenge.subject === other.subject) ||
      (challenge.isAnswered && other.facts.includes(challenge.facts[0] ?? ''));
    if (sharesSubject) penalty += SAME_SUBJECT_PENALTY;
    if (challenge.name === other.name) penalty += SAME_QUESTION_PENALTY;
    if (!challenge.isAnswered && !other.isAnswered) penalty += UNANSWERED_PENALTY;
    return penalty;
  }, 0);
}

/** Picks a varied five, hardest first. One in `askedKeys` returns only when the others run out. */
export function selectChallenges(
  challenges: readonly Challenge[],
  askedKeys: readonly string[],
): Challenge[] {
  const selected: Challenge[] = [];
  const wasAsked = ({ key }: Challenge) => Number(askedKeys.includes(key));
  const getRank = (challenge: Challenge) =>
    challenges.indexOf(challenge) + getPenalty(challenge, selected);
  for (let count = 0; count < TOUGH_QUESTION_COUNT; count += 1) {
    const remaining = challenges.filter((challenge) => !selected.includes(challenge));
    remaining.sort(
      (left, right) => wasAsked(left) - wasAsked(right) || getRank(left) - getRank(right),
    );
    selected.push(...remaining.slice(0, 1));
  }
  return selected;
}
