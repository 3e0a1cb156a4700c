/**
 * Space-separated entries. `_` joins the words of a phrase. In `phrases`, `*` matches any
 * letters at the start or end of a word, and a `*` of its own matches any word.
 */
type WordList = string;

export interface CuePhrases {
  ask: WordList;
  /** Near a `consent`, makes an ask: "need", "would like". */
  need: WordList;
  consent: WordList;
  decision: WordList;
  risk: WordList;
  /** Near a `harm`, makes a risk: "could", "if". */
  possibility: WordList;
  harm: WordList;
  deadline: WordList;
  /** Makes a deadline of a date or time that follows it: "by". */
  before: WordList;
  action: WordList;
  owner: WordList;
  /** Follows a person's name: "is responsible". */
  ownerVerb: WordList;
  /** Says that nobody has taken an action: "someone must", "no owner". */
  missingOwner: WordList;
  /** An obligation with no subject: "must be signed", "to do". */
  impersonalAction: WordList;
  /** Has no subject when it starts a line: "need to". */
  obligation: WordList;
  /** Limits a fact: "estimated", "subject to". */
  qualifier: WordList;
  /** A qualifier that no softer wording replaces: "unaudited". Implies `qualifier`. */
  caveat: WordList;
  /** Limits the figure that follows it: "roughly", "at least". */
  approximation: WordList;
  negation: WordList;
  /** Can paraphrase a negation: "lacks", "unsigned". */
  impliedNegation: WordList;
  /** Turns an earlier negation into a condition: "until". */
  exception: WordList;
  /** The point is open: "not decided", "unclear". */
  uncertainty: WordList;
  /** The author's own reminder to verify a fact: "TBC". Implies `uncertainty`. */
  unconfirmed: WordList;
  /** The author's own doubt: "probably". */
  hedge: WordList;
  /** Leaves a point open: "may", "whether", "pending". */
  tentative: WordList;
  /** Can paraphrase a hedge or an estimate: "expected", "target". */
  projection: WordList;
  correction: WordList;
  /** Precedes the figure that a correction replaces: "instead of". */
  replacement: WordList;
  /** Joins two candidate figures: "or". */
  alternative: WordList;
  /** Follows the person who gave a figure: "says". */
  attribution: WordList;
  /** Makes a figure a change or a benchmark: "up", "last". */
  comparison: WordList;
  /** A company-level measure: "revenue", "cash". */
  metric: WordList;
  attendance: WordList;
  /** Spoken filler and greetings. */
  chatter: WordList;
  /** A personal pronoun as subject. */
  person: WordList;
  /** Refers to an earlier sentence: "this", "it". */
  reference: WordList;
  /** Opens a real question, unlike a fact followed by a question mark. */
  interrogative: WordList;
  /** Starts a new clause in text without punctuation. */
  clauseStart: WordList;
}

export interface CueLexicon {
  /** Articles, prepositions and conjunctions: no sentence ends with one. */
  linkWords: WordList;
  /** The other words that identify no topic. */
  stopWords: WordList;
  /** Letter sequences typical of the language. `_` is a word boundary. */
  spellings: WordList;
  inflectionSuffixes: WordList;
  phrases: CuePhrases;
  names: {
    honorifics: WordList;
    /** Common given names that are not also ordinary words. */
    givenNames: WordList;
    companySuffixes: WordList;
    /** Words that formal writing capitalises although they are not names. */
    capitalizedTerms: WordList;
    capitalizesNouns: boolean;
  };
  register: {
    /** Opens a sentence that addresses the user: a preamble or a sign-off. */
    chatOpeners: WordList;
    /** Removable from the start of a sentence. */
    fillerOpeners: WordList;
    /** Removable from any position. */
    fillerWords: WordList;
    hedgeOpeners: WordList;
    hedgeWords: WordList;
    /** Replaces an opener that ends in the same conjunction, where that puts the verb last. */
    verbFinalOpener?: string;
  };
}
