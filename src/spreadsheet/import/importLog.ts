import { joinParts, truncateText } from '../../format/text';

const MAX_QUOTED_LENGTH = 60;

/** `sheetName` is empty in a file with one sheet. */
type SourceLocation = { sheetName?: string; rowNumber?: number; heading?: string };

/** A blocking problem prevents the import, because it would lose data. */
export type ImportProblem = SourceLocation & { message: string; isBlocking?: boolean };

/** A row that holds no part of a change, such as a title. `reason` completes "Left out as". */
type SkippedRow = SourceLocation & { reason: string; text: string };

export type QuestionOption<Value extends string = string> = { value: Value; label: string };

export type TimeInput = {
  label: string;
  example: string;
  parse: (text: string) => number | null;
  format: (seconds: number) => string;
};

/** An ambiguity in the source. `answer` is the user's choice, or else the likeliest option. */
export type ImportQuestion<Value extends string = string> = {
  /** Stable across readings of one source. */
  id: string;
  sheetName?: string;
  text: string;
  options: QuestionOption<Value>[];
  answer: Value;
  /** Set if the user may also type a time, which is stored as a number of seconds. */
  timeInput?: TimeInput;
};

export type ImportFindings = {
  problems: ImportProblem[];
  questions: ImportQuestion[];
  skippedRows: SkippedRow[];
};

export type ImportLog = {
  reportProblem: (problem: ImportProblem) => void;
  reportSkippedRow: (row: SkippedRow) => void;
  /** Records `question` and returns its answer. */
  askQuestion: <Value extends string>(question: ImportQuestion<Value>) => Value;
};

/** Creates a log that appends to `findings`. `answers` holds the user's answers by question id. */
export function createImportLog(
  findings: ImportFindings,
  answers: Readonly<Record<string, string>>,
  sheetName = '',
): ImportLog {
  return {
    reportProblem: ({ rowNumber, heading, message, isBlocking }) => {
      findings.problems.push({ sheetName, rowNumber, heading, message, isBlocking });
    },
    reportSkippedRow: (row) => {
      findings.skippedRows.push({ ...row, sheetName });
    },
    askQuestion: <Value extends string>(question: ImportQuestion<Value>): Value => {
      const id = joinParts([sheetName, question.id], ':');
      const chosen = answers[id] as Value | undefined;
      const isValid = question.timeInput || question.options.some(({ value }) => value === chosen);
      const answer = chosen !== undefined && isValid ? chosen : question.answer;
      findings.questions.push({ ...question, id, sheetName, answer });
      return answer;
    },
  };
}

export function quoteText(text: string): string {
  const line = truncateText(text, MAX_QUOTED_LENGTH).replaceAll('\n', ' ');
  return `“${line}${text.length > MAX_QUOTED_LENGTH ? '…' : ''}”`;
}

export function describeProblem({ sheetName, rowNumber, heading, message }: ImportProblem): string {
  const location = joinParts([sheetName, rowNumber !== undefined && `Row ${rowNumber}`, heading], ', ');
  return joinParts([location, message], ': ');
}

export function describeSkippedRow(row: SkippedRow): string {
  return describeProblem({ ...row, message: `${quoteText(row.text)} is left out as ${row.reason}.` });
}

export function describeQuestion({ sheetName, text, options, answer }: ImportQuestion): string {
  const label = options.find(({ value }) => value === answer)?.label ?? answer;
  return describeProblem({ sheetName, message: `${text} Chosen: ${label}.` });
}
