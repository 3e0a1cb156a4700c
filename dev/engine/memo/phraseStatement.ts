import type { SectionRole } from '@preread/core/formats';
import { getKeywords } from '@preread/core/notes';
import { countWords } from '@preread/core/text';
import { applyRewrites, capitalizeSentence, tidySentence } from '../tidySentence';
import { getTextRole, LABEL_PATTERN } from './chooseSection';
import { DRAFT_REWRITES } from './englishRewrites';
import { hasAmount } from './scoreStatement';
import type { Statement } from './statements';
import { findTopics } from './vocabulary';

const MAX_TOPIC_WORDS = 4;
const MAX_FRAGMENT_WORDS = 7;
/** A longer sentence usually names its own subject. */
const MAX_DEPENDENT_WORDS = 12;
const LABELLED_ROLES: readonly SectionRole[] = ['ask', 'risk', 'feedback'];

/** Drops a label such as "Risk:" that the section's heading repeats. */
function removeRedundantLabel(text: string, role: SectionRole): string {
  const [prefix = '', label = ''] = LABEL_PATTERN.exec(text) ?? [];
  const remainder = text.slice(prefix.length);
  const isRedundant = LABELLED_ROLES.includes(role) && getTextRole(label) === role;
  return isRedundant && countWords(remainder) > 3 ? capitalizeSentence(remainder) : text;
}

/** The heading from the notes, where the statement would be unclear without it. */
function getTopicPrefix(statement: Statement): string {
  const { heading, language, keywords, wordCount, text } = statement;
  const topic = tidySentence((heading ?? '').replace(/ \(.*\)/, ''), language).replace(/\.$/, '');
  const isShort = wordCount <= MAX_FRAGMENT_WORDS;
  if (topic.endsWith('?')) return isShort ? `${topic} ` : '';

  const topicWords = getKeywords(topic, [language]);
  const isSubject = countWords(topic) <= MAX_TOPIC_WORDS && !findTopics(topic).has('procedure');
  const addsWords = topicWords.length > 0 && !topicWords.some((word) => keywords.has(word));
  const role = getTextRole(topic);
  const isNeeded =
    hasAmount(statement) &&
    ((role === 'other' && wordCount <= MAX_DEPENDENT_WORDS) || (role === 'figures' && isShort));
  return isSubject && addsWords && isNeeded && !/: |^We /.test(text) ? `${topic}: ` : '';
}

/** The statement as it reads in a section with `role`. */
export function phraseStatement(statement: Statement, role: SectionRole = 'other'): Statement {
  const text = removeRedundantLabel(statement.text, role);
  const rewrites = statement.language === 'en' ? DRAFT_REWRITES : [];
  return { ...statement, text: getTopicPrefix(statement) + applyRewrites(text, rewrites) };
}
