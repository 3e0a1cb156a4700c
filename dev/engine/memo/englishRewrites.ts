import type { Rewrite } from '../tidySentence';

const SINGULAR_MEASURE =
  'revenue|margin|cash|burn|runway|churn|MRR|ARR|EBITDA|profit|backlog|headroom';
const FIGURE = String.raw`[~$€£]*\d[\d.,]*[\w%/]*(?: months)?`;
/** A figure with a comparison or a date is a report; a bare pair of figures stays a list. */
const REPORTED_FIGURE = String.raw`(?=(?:up|down) |${FIGURE}(?:\.$|,? (?:vs|against|up|down|at|unaudited|${SINGULAR_MEASURE})\b))`;
const CLAUSE_START = String.raw`(?<=^|, )((?:\w+ )?`;

const SUBJECTLESS_VERBS = 'need want shipped signed hired missed lost launched won wasted'.split(
  ' ',
);

/** Turns the shorthand of notes into sentences. */
export const DRAFT_REWRITES: readonly Rewrite[] = [
  [/^Rev\b/, 'Revenue'],
  [new RegExp(`${CLAUSE_START}(?:${SINGULAR_MEASURE})) ${REPORTED_FIGURE}`, 'gi'), '$1 is '],
  [new RegExp(`${CLAUSE_START}(?:bookings|sales)) ${REPORTED_FIGURE}`, 'gi'), '$1 are '],
  [/\bvs\.? (plan|target|budget|forecast) (?=[$€£]?\d)/gi, 'against a $1 of '],
  [/\bvs\.? /gi, 'versus '],
  [/\bw\/ /g, 'with '],
  [/^(?:Ask: )?approve /i, 'We ask you to approve '],
  ...SUBJECTLESS_VERBS.map((verb): Rewrite => [
    new RegExp(`^${verb} (?!by |off )`, 'i'),
    `We ${verb} `,
  ]),
  [/, need /g, '; we need '],
  [/, want to /g, ' to '],
  [/^Meeting (?=\p{Lu})/u, 'I am meeting '],
  [/, starts /g, ', starting '],
  [/, costs (?=[$€£]?\d)/g, ', at a cost of '],
  [new RegExp(`, (?=(?:${SINGULAR_MEASURE}) is )`, 'gi'), '; '],
  [/^(\p{Lu}\p{Ll}+) to (finish|send|deliver|draft|call|review|prepare|confirm) /u, '$1 will $2 '],
  [/(?<!\b(?:is|are|was|were|be|been|still|not)) (blocked|stuck) on /g, ' is $1 on '],
  [/, (?=\p{Lu}\p{Ll}+ (?:is|owns|will) )/gu, '; '],
  [/(?<=\d\w?), (?=(?!and|but|which)(?:[a-z]+ ){2,3}[a-z]+ed\.$)/g, '; '],
];

/** Drops the words that a headline omits, so that the title is not a copy of a sentence. */
export const HEADLINE_REWRITES: readonly Rewrite[] = [
  [/ (?:is|are) (?=[$€£]?\d)/, ' at '],
  [/ against a (\w+) of (\S+)$/, ' against a $2 $1'],
  [/^We ask you to approve /, 'Approval sought for '],
  [/^(?:The|I am) /, ''],
];

export const FORMAL_REWRITES: readonly Rewrite[] = [
  [/\bcan['’]t\b/g, 'cannot'],
  [/\bwon['’]t\b/g, 'will not'],
  [/n['’]t\b/g, ' not'],
  [/['’]re\b/g, ' are'],
  [/['’]ve\b/g, ' have'],
  [/['’]ll\b/g, ' will'],
  [/\bI['’]m\b/g, 'I am'],
  [/\bWe ask you to approve\b/g, 'Approval is requested for'],
  [/\b(?:is|are) going to\b/g, 'will'],
  [/(?<!not )\b(?:needs?|ha(?:s|ve)) to\b/g, 'must'],
  [/\b([Ww]e) need\b/g, '$1 require'],
  [/\b([Ww]e) (?:plan|want) to\b/g, '$1 intend to'],
  [/\bis (?=[$€£]?\d[\d.,]*[\w%]*(?: at| against|[,.]))/g, 'stands at '],
  [/\bis down to\b/g, 'has declined to'],
  [/\bis up to (?=[$€£]?\d[\d.,]*[\w%]* from)/g, 'has risen to '],
  [/\bshipped\b/g, 'released'],
  [/\bhired\b/g, 'appointed'],
  [/\bowns\b/g, 'is responsible for'],
  [/\bsends\b/g, 'will submit'],
  [/\bmust call\b/g, 'must contact'],
  [/\bbe told\b/g, 'be notified'],
  [/\babout (?=[$€£]?\d)/g, 'approximately '],
  [/\bAbout (?=[$€£]?\d)/g, 'Approximately '],
  [/\b(?:big|huge|amazing)\b/g, 'substantial'],
];

export const CONCISE_REWRITES: readonly Rewrite[] = [
  [/\bWe ask you to approve\b/g, 'Please approve'],
  [/\bagainst a (plan|target|budget|forecast) of\b/g, 'against $1'],
  [/\bstands at\b/g, 'is'],
  [/\bis responsible for\b/g, 'owns'],
  [/\bin order to\b/g, 'to'],
  [/\b(?:is|are) going to\b/g, 'will'],
  [/\bas opposed to\b/g, 'not'],
  [/(?<!not)(?<! a) (?:very|really|quite|just|currently|still|overall)\b(?!-)/g, ''],
];
