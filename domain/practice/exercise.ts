import type { OutcomeCounts } from "@/domain/history";

/** The state that the three exercises share: questions that are asked one at a time. */
export interface Exercise<Question> {
  questions: readonly Question[];
  questionIndex: number;
  /** "answered" shows the right answer to the current question. */
  status: "asking" | "answered" | "finished";
}

export function startExercise<Question>(questions: readonly Question[]): Exercise<Question> {
  return { questions, questionIndex: 0, status: "asking" };
}

export function getCurrentQuestion<Question>({ questions, questionIndex }: Exercise<Question>): Question {
  return questions[questionIndex];
}

export function isLastQuestion({ questions, questionIndex }: Exercise<unknown>): boolean {
  return questionIndex === questions.length - 1;
}

export function advanceQuestion<Question>(exercise: Exercise<Question>): Exercise<Question> {
  const { questions, questionIndex } = exercise;
  return isLastQuestion(exercise)
    ? { questions, questionIndex, status: "finished" }
    : { questions, questionIndex: questionIndex + 1, status: "asking" };
}

/** Returns the history counts of one answer. */
export function countAnswer({ hasUsedHelp }: { hasUsedHelp: boolean }): OutcomeCounts {
  return hasUsedHelp ? { aloneCount: 0, helpedCount: 1 } : { aloneCount: 1, helpedCount: 0 };
}
