import {getAllergenLabel, type AllergenAlert} from '@cartpenny/domain';

export function summarizeAlert({status, allergenIds}: AllergenAlert): string {
  const joinNames = (conjunction: string): string =>
    allergenIds
      .map(id => getAllergenLabel(id).toLowerCase())
      .join(', ')
      .replace(/, ([^,]+)$/, ` ${conjunction} $1`);
  return {
    contains: `Contains ${joinNames('and')}`,
    may_contain: `May contain ${joinNames('and')}`,
    none_listed: `None listed: ${joinNames('and')}`,
    no_data: `No data on ${joinNames('or')}`,
  }[status];
}

export function describeAlert(alert: AllergenAlert): string {
  return (
    summarizeAlert(alert) + (alert.isWarning ? '' : '. Check the package.')
  );
}
