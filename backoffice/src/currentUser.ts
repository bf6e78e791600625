import type {User} from '@cartpenny/domain';
import {createContext, useContext} from 'react';

export const CurrentUserContext = createContext<User | null>(null);

/** Returns the signed-in staff member. Every section's page has one. */
export function useCurrentUser(): User {
  return useContext(CurrentUserContext)!;
}
