import {hasStaffRole} from '@cartpenny/domain';
import LockIcon from '@mui/icons-material/LockOutlined';
import {useQuery} from '@tanstack/react-query';
import {Suspense, type ReactElement} from 'react';
import {Navigate, Route, Routes} from 'react-router';
import {api, CURRENT_USER_QUERY_KEY, useSessionStore} from './api';
import EmptyState from './components/EmptyState';
import Layout from './components/Layout';
import PageSpinner from './components/navigation/PageSpinner';
import QueryView from './components/QueryView';
import {CurrentUserContext} from './currentUser';
import SignInPage from './pages/signIn/SignInPage';
import {SECTIONS} from './sections';

/** A page that sends no request of its own still closes this soon after its role or session is revoked. */
const ACCESS_CHECK_INTERVAL_MS = 10_000;

export default function App(): ReactElement {
  const isSignedIn = useSessionStore(state => state.token !== null);
  const userQuery = useQuery({
    queryKey: CURRENT_USER_QUERY_KEY,
    queryFn: () => api.auth.getCurrentUser(),
    enabled: isSignedIn,
    refetchInterval: ACCESS_CHECK_INTERVAL_MS,
  });
  if (!isSignedIn) {
    return (
      <Layout>
        <SignInPage />
      </Layout>
    );
  }
  const sections = SECTIONS.filter(({role}) =>
    hasStaffRole(userQuery.data?.staffRoles ?? [], role),
  );
  return (
    <Layout links={sections} userEmail={userQuery.data?.email}>
      <QueryView query={userQuery}>
        {user =>
          sections[0] ? (
            <CurrentUserContext value={user}>
              <Routes>
                {sections.map(({path, Page}) => (
                  <Route
                    key={path}
                    path={`${path}/*`}
                    element={
                      <Suspense key={path} fallback={<PageSpinner />}>
                        <Page />
                      </Suspense>
                    }
                  />
                ))}
                <Route
                  path="*"
                  element={<Navigate to={sections[0].path} replace />}
                />
              </Routes>
            </CurrentUserContext>
          ) : (
            <EmptyState
              Icon={LockIcon}
              title="This account has no staff role"
              message="Ask an operator to grant you one."
            />
          )
        }
      </QueryView>
    </Layout>
  );
}
