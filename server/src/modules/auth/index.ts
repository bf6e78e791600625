export {authJobHandlers} from './authJobs';
export {authHandlers} from './authRoutes';
export type {AuthTables} from './authTables';
export type {SessionUser} from './sessionRepository';
export {
  authenticateToken,
  createUnauthenticatedError,
  SESSION_IDLE_TIMEOUT_MS,
} from './sessionService';
export {consumeCode, sendCode, type CodeRequest} from './signInCodeService';
export {
  findUserEmail,
  findUserIdByEmail,
  listAdmins,
  lockUser,
  type StoredUser,
} from './userRepository';
export {
  assertCashBackRegion,
  getAuthSubject,
  setStaffRole,
} from './userService';
