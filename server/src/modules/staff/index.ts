export {listStaffMembers} from './staffRepository';
export {staffHandlers} from './staffRoutes';
export {assertNotLastAdmin, changeStaffRole} from './staffService';
