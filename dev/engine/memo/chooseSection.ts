import { getSectionRoles, type SectionRole } from '@preread/core/formats';
import { getKeywords } from '@preread/core/notes';
import type { ParsedSlot } from '../parsePrompt';
import { hasAmount } from './scoreStatement';
import type { Statement } from './statements';
import { findTopics } from './vocabulary';

/** A short label such as "Risk:" at the start of a line. */
export const LABEL_PATTERN = /^(\p{L}+(?: \p{L}+)?) ?: /u;

const SHARED_WORD_WEIGHT = 15;

export function getTextRole(text: string | null | undefined): SectionRole {
  return getSectionRoles([{ text: text ?? '' }])[0] ?? 'other';
}

export function getSlotRoles(slots: readonly ParsedSlot[]): SectionRole[] {
  return getSectionRoles(slots.map(({ label, hint }) => ({ text: label, hint })));
}

type Evidence = readonly [role: SectionRole, isPresent: boolean, weight: number];

function getRoleEvidence(statement: Statement): Evidence[] {
  const { text, heading, cues, topics, figures, isSpeech } = statement;
  const labelRole = getTextRole(LABEL_PATTERN.exec(text)?.[1]);
  const headingRole = findTopics(heading ?? '').has('badNews') ? 'risk' : getTextRole(heading);
  const isFuture =
    topics.has('outlook') || topics.has('possibility') || headingRole === 'nextSteps';
  const isResult = hasAmount(statement) && !isFuture;
  return [
    [labelRole, labelRole !== 'other', 6],
    [headingRole, headingRole !== 'other' && headingRole !== 'summary', 3],
    ['summary', topics.has('status'), 8],
    ['ask', cues.has('ask'), isSpeech ? 2 : 6],
    ['ask', cues.has('decision') && !cues.has('uncertainty'), 1.7],
    ['recommendation', topics.has('recommendation'), 8],
    ['options', topics.has('options'), 4],
    ['feedback', topics.has('feedback'), 4.5],
    ['risk', cues.has('risk'), 4],
    ['risk', /^(?:We )?(?:lost|missed) /i.test(text), 3],
    ['risk', cues.has('ask') && !isSpeech, 2],
    ['risk', labelRole === 'ask', 3],
    ['risk', topics.has('finding') || /\b(?:could|may|might) cost\b/.test(text), 3],
    ['risk', cues.has('uncertainty') || cues.has('negation'), 1],
    ['figures', hasAmount(statement), 1.8],
    ['figures', isResult && topics.has('metric'), 2],
    ['figures', figures.length > 0 && !isFuture && cues.has('metric'), 1.8],
    ['progress', topics.has('progress'), 4],
    ['progress', cues.has('decision') && !cues.has('uncertainty'), 2],
    ['nextSteps', topics.has('outlook') || cues.has('action') || cues.has('deadline'), 3.2],
    ['ask', cues.has('action') && !topics.has('progress'), 0.9],
    ['context', topics.has('openTopic') || text.includes('?'), 2],
    // A statement with no evidence goes to the most general section that the format has.
    ['context', true, 0.5],
    ['progress', true, 0.4],
    ['other', true, 0.3],
    ['figures', true, 0.2],
  ];
}

/** The slot that suits `statement` best, by role and by shared words. */
export function chooseSection(statement: Statement, slots: readonly ParsedSlot[]) {
  const languages = [statement.language];
  const evidence = getRoleEvidence(statement);
  const words = new Set([
    ...statement.keywords,
    ...getKeywords(statement.heading ?? '', languages),
  ]);
  const getSharedShare = (text: string) => {
    const keywords = getKeywords(text, languages);
    return keywords.filter((word) => words.has(word)).length / (keywords.length || 1);
  };
  const roles = getSlotRoles(slots);
  const scores = slots.map(({ label, hint }, index) => {
    const roleScore = evidence
      .filter(([role, isPresent]) => isPresent && role === roles[index])
      .reduce((sum, [, , weight]) => sum + weight, 0);
    if (roles[index] === 'other') {
      return roleScore + SHARED_WORD_WEIGHT * (getSharedShare(label) + getSharedShare(hint));
    }
    // Separates "Next update" from "Actions under way", which have the same role.
    const sharesTopic =
      statement.topics.has('communication') && findTopics(label).has('communication');
    return roleScore + (sharesTopic ? 1 : 0);
  });
  const bestScore = Math.max(...scores);
  return { index: scores.indexOf(bestScore), hasEvidence: bestScore > 1 || hasAmount(statement) };
}
