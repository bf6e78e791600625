import type {StaffRole} from '@cartpenny/domain';

export interface TestLogin {
  email: string;
  description: string;
  region: string;
  role?: StaffRole;
}

export const RETURNING_SHOPPER_EMAIL = 'dana.reyes@example.com';
export const REVIEWER_EMAIL = 'reviewer@example.com';

/** Accounts that the seed creates. They sign in like any other, with the code from the mailbox. */
export const TEST_LOGINS: TestLogin[] = [
  {
    email: RETURNING_SHOPPER_EMAIL,
    description: 'US shopper with receipts and a balance',
    region: 'US',
  },
  {
    email: 'sam.okafor@example.com',
    description: 'New US shopper',
    region: 'US',
  },
  {
    email: 'chloe.tremblay@example.com',
    description: 'Shopper in Canada',
    region: 'CA',
  },
  {
    email: REVIEWER_EMAIL,
    description: 'Receipt reviewer',
    region: 'US',
    role: 'reviewer',
  },
  {
    email: 'support@example.com',
    description: 'Support agent',
    region: 'US',
    role: 'support',
  },
  {
    email: 'admin@example.com',
    description: 'Admin',
    region: 'US',
    role: 'admin',
  },
];
