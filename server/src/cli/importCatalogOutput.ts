import {
  CHOICES_BY_CONFLICT_KIND,
  CONFLICT_KINDS,
  countRowOutcomes,
  getImportStatus,
  isConfirmable,
  ROW_OUTCOME_LABELS,
  ROW_OUTCOMES,
  summarizeImport,
  type ConflictKind,
  type ImportError,
  type ImportResult,
  type PreviewRow,
} from '@cartpenny/domain';
import {kebabCase, sortBy} from 'es-toolkit';

export function formatChoiceFlag(kind: ConflictKind): string {
  return `--on-${kebabCase(kind)}`;
}

function formatError({rowNumber, column, value, message}: ImportError): string {
  const cell =
    column === null ? '' : `, column ${column} (${JSON.stringify(value)})`;
  return rowNumber === null ? message : `Row ${rowNumber}${cell}: ${message}`;
}

function formatRow({
  rowNumber,
  title,
  description,
  details: {note, changes = []},
}: PreviewRow): string[] {
  return [
    `  Row ${rowNumber}: ${title} (${description})`,
    ...(note ? [`    ${note}`] : []),
    ...changes.map(
      ({column, oldValue, newValue}) =>
        `    ${column}: ${JSON.stringify(oldValue)} -> ${JSON.stringify(newValue)}`,
    ),
  ];
}

function formatOutcomes(result: ImportResult, rows: PreviewRow[]): string[] {
  const counts = countRowOutcomes(result);
  // The rows that need attention come last, next to the prompt.
  return ROW_OUTCOMES.toReversed().flatMap(outcome => {
    const outcomeRows = rows.filter(row => row.outcome === outcome);
    const otherCount = counts[outcome] - outcomeRows.length;
    return outcomeRows.length === 0
      ? []
      : [
          `${ROW_OUTCOME_LABELS[outcome]}:`,
          ...sortBy(outcomeRows, ['rowNumber']).flatMap(formatRow),
          ...(otherCount > 0
            ? [
                `  ${otherCount.toLocaleString('en-US')} more; --rows all lists them.`,
              ]
            : []),
        ];
  });
}

function listNextSteps(result: ImportResult, isDryRun: boolean): string[] {
  if (!isConfirmable(result, isDryRun)) {
    return [];
  }
  return [
    ...CONFLICT_KINDS.filter(kind => result.undecidedCounts?.[kind]).map(
      kind =>
        `Decide with ${formatChoiceFlag(kind)} ${CHOICES_BY_CONFLICT_KIND[kind].join('|')}, or row by row with --choose ROW=CHOICE.`,
    ),
    `To save only what this check found, import with --preview-id ${result.previewId}.`,
  ];
}

/** Returns the listed rows or the errors, then the summary and what to do next. */
export function formatImport(
  result: ImportResult,
  isDryRun: boolean,
  rows: PreviewRow[],
): string {
  const rowErrors = rows.flatMap(({details}) => details.errors ?? []);
  const errors =
    result.invalidCount && rowErrors.length > 0 ? rowErrors : result.errors;
  return (
    [
      getImportStatus(result, isDryRun) === 'invalid'
        ? errors.map(formatError)
        : formatOutcomes(result, rows),
      summarizeImport(result, isDryRun),
      listNextSteps(result, isDryRun),
    ]
      .flat()
      // A cell must not send escape sequences to the terminal.
      .map(line => line.replace(/\p{Cc}/gu, ' '))
      .join('\n')
  );
}
