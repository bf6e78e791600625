import {formatCents} from '@cartpenny/domain';
import {capitalize, isPlainObject, lowerCase} from 'es-toolkit';

/** Returns "Receipt: approve automatically" for `receipt.approve_automatically`. */
export function describeAction(action: string): string {
  return capitalize(action.replace('.', ': ').replaceAll('_', ' '));
}

function describeValue(name: string, value: unknown): string {
  if (Array.isArray(value)) {
    return value.map(item => describeValue(name, item)).join(', ');
  }
  if (isPlainObject(value)) {
    return `(${describeDetails(value)})`;
  }
  return typeof value === 'number' && name.endsWith('Cents')
    ? formatCents(value)
    : String(value ?? '');
}

/** Returns "amount: $1.50; role: admin". Empty values are left out. */
export function describeDetails(details: Record<string, unknown>): string {
  return Object.entries(details)
    .flatMap(([name, value]) => {
      const text = describeValue(name, value);
      return text ? `${lowerCase(name.replace(/Cents$/, ''))}: ${text}` : [];
    })
    .join('; ');
}
