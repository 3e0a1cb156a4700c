const COACH_QUESTION = /^[^\S\r\n]*Q[^\S\r\n]*:.*/gim;

/** Blanks the coach's questions, which the model wrote. Offsets are unchanged. */
export function maskCoachQuestions(notes: string): string {
  return notes.replace(COACH_QUESTION, (question) => ' '.repeat(question.length));
}
