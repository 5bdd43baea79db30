import { createContext, use } from 'react';
import type { User } from '@/domain/account/records';

export const UserContext = createContext<User | null>(null);

/** The signed-in user. The shell shows its screens only once there is one. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser is for screens inside the signed-in shell.');
  return user;
}
