import {SECOND_MS} from '@cartpenny/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import axios from 'axios';

export const CONTROL_API_URL = '/dev-api';

interface Sample {
  label: string;
  imagePath: string;
}

interface ControlResponses {
  '/messages': {to: string; subject: string; text: string}[];
  '/logins': {
    backOfficeUrl: string;
    logins: {email: string; description: string}[];
  };
  '/clock': {offsetMs: number};
  '/switches': {
    payoutOutcome: string;
    payoutOutcomes: string[];
    isUnsafeVerdictForced: boolean;
  };
  '/samples/codes': Sample[];
  '/samples/orders': Sample[];
  '/samples/receipts': Sample[];
}

type ControlRequest =
  | {method: 'post'; url: '/clock'; data: {advanceMs: number}}
  | {
      method: 'patch';
      url: '/switches';
      data: Partial<ControlResponses['/switches']>;
    };

const POLLED_PATHS = ['/messages', '/clock', '/switches'];

const client = axios.create({baseURL: CONTROL_API_URL});

export function useControlQuery<Path extends keyof ControlResponses>(
  path: Path,
): UseQueryResult<ControlResponses[Path]> {
  return useQuery({
    queryKey: [path],
    queryFn: async () => (await client.get<ControlResponses[Path]>(path)).data,
    refetchInterval: ({state}) =>
      POLLED_PATHS.includes(path) || state.error ? SECOND_MS : false,
  });
}

export function useControlMutation(): UseMutationResult<
  unknown,
  Error,
  ControlRequest
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({method, url, data}: ControlRequest) =>
      client.request({method, url, data}),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
