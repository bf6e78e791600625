import type {StaffMember} from '@cartpenny/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {api} from '../../api';

export const STAFF_QUERY_KEY = 'staff';

export function useStaffQuery(): UseQueryResult<StaffMember[]> {
  return useQuery({
    queryKey: [STAFF_QUERY_KEY],
    queryFn: () => api.staff.listMembers(),
    select: ({members}) => members,
  });
}
