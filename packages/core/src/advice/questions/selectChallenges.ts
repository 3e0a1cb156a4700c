import { TOUGH_QUESTION_COUNT } from '../../records';
import type { Challenge } from './findChallenges';

/** Each penalty moves a challenge this many positions down the list. */
const SAME_SUBJECT_PENALTY = 8;
const SAME_QUESTION_PENALTY = 10;
/** For each unanswered question already in the set. A rehearsal needs answers too. */
const UNANSWERED_PENALTY = 3;
/** For a question that neither quotes the memo nor has an answer in the notes. */
const GENERIC_PENALTY = 6;

function getOverlapPenalty(challenge: Challenge, other: Challenge): number {
  const { subject, facts, name, isAnswered } = challenge;
  const isSameSubject =
    (subject !== null && subject === other.subject) ||
    facts.some((fact) => fact === other.subject || other.facts.includes(fact));
  return (
    (isSameSubject ? SAME_SUBJECT_PENALTY : 0) +
    (name === other.name ? SAME_QUESTION_PENALTY : 0) +
    (isAnswered || other.isAnswered ? 0 : UNANSWERED_PENALTY)
  );
}

function getPenalty(challenge: Challenge, selected: readonly Challenge[]): number {
  const isGeneric = challenge.subject === null && !challenge.isAnswered;
  return selected.reduce(
    (sum, other) => sum + getOverlapPenalty(challenge, other),
    isGeneric ? GENERIC_PENALTY : 0,
  );
}

/** Picks a varied five, hardest first. One in `askedKeys` returns only when the others run out. */
export function selectChallenges(
  challenges: readonly Challenge[],
  askedKeys: readonly string[],
): Challenge[] {
  const selected: Challenge[] = [];
  const wasAsked = ({ key }: Challenge) => Number(askedKeys.includes(key));
  const getRank = (challenge: Challenge) => challenge.rank + getPenalty(challenge, selected);
  for (let count = 0; count < TOUGH_QUESTION_COUNT; count += 1) {
    const remaining = challenges.filter((challenge) => !selected.includes(challenge));
    remaining.sort(
      (left, right) => wasAsked(left) - wasAsked(right) || getRank(left) - getRank(right),
    );
    selected.push(...remaining.slice(0, 1));
  }
  return selected;
}
