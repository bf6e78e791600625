import type {CalendarDate} from '@cartpenny/domain';
import {useAppStore} from '../context/RuntimeContext';

/** Returns the device's local date. The component renders again when it changes, at midnight or on resume. */
export function useToday(): CalendarDate {
  return useAppStore('today', state => state.date);
}
