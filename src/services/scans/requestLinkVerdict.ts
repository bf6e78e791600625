import {
  isSignInSecret,
  SECOND_MS,
  type ApiClient,
  type LinkVerdict,
} from '@cartpenny/domain';

const LINK_CHECK_TIMEOUT_MS = 4 * SECOND_MS;

/** Resolves `unknown` on any failure and on timeout. */
export async function requestLinkVerdict(
  api: ApiClient,
  url: string,
): Promise<LinkVerdict> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), LINK_CHECK_TIMEOUT_MS);
  try {
    const {verdict} = await api.links.checkLink({
      body: {url: isSignInSecret(url) ? new URL(url).origin : url},
      signal: controller.signal,
    });
    return verdict;
  } catch {
    return 'unknown';
  } finally {
    clearTimeout(timer);
  }
}
