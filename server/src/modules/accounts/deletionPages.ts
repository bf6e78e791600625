import {
  ApiError,
  emailSchema,
  getErrorCode,
  LAST_ADMIN_MESSAGE,
  listDeletionWarnings,
  MINUTE_MS,
  signInCodeSchema,
} from '@cartpenny/domain';
import {Router, urlencoded} from 'express';
import {z} from 'zod';
import type {ServerContext} from '../../context';
import {getClientAddress} from '../../http/clientAddress';
import {parseInput} from '../../http/parseInput';
import {renderPage} from '../../http/renderPage';
import {
  createSignature,
  isValidSignature,
} from '../../security/expiringSignature';
import {
  consumeCode,
  findUserIdByEmail,
  sendCode,
  type CodeRequest,
} from '../auth';
import {
  deleteAccount,
  deleteGuestData,
  previewDeletion,
} from './deletionService';
import {
  CODE_TEMPLATE,
  CONFIRMATION_TEMPLATE,
  DELETED_TEMPLATE,
  EMAIL_TEMPLATE,
  NO_ACCOUNT_TEMPLATE,
} from './deletionTemplates';

const PAGE_PATH = '/delete-account';
const PAGE_TITLE = 'Delete your account';
const CONFIRMATION_PURPOSE = 'deletion-confirmation';
const CONFIRMATION_LIFETIME_MS = 10 * MINUTE_MS;

const MESSAGE_BY_ERROR_CODE: Record<string, string> = {
  invalid_email: 'Enter an e-mail address, like name@example.com',
  invalid_code: 'That code is wrong or has expired.',
  too_many_attempts: 'Too many tries. Get a new code.',
  invalid_confirmation:
    'That page has expired, and nothing was deleted. Get a new code.',
  last_admin: LAST_ADMIN_MESSAGE,
  rate_limited: 'Too many tries. Wait a while and try again.',
  mail_unavailable: "We couldn't send the e-mail. Try again in a minute.",
};

const formSchema = z.object({
  step: z.enum(['email', 'code', 'confirmation']),
  email: z.string().default(''),
  code: z.string().default(''),
  token: z.string().default(''),
});
type Submission = z.infer<typeof formSchema> & {ipAddress: string};

function createCodeRequest({email, ipAddress}: Submission): CodeRequest {
  const address = emailSchema.safeParse(email).data;
  if (!address) {
    throw new ApiError(400, 'invalid_email', 'email must be an e-mail address');
  }
  return {email: address, ipAddress, purpose: 'account deletion'};
}

async function submitEmail(
  context: ServerContext,
  submission: Submission,
): Promise<string> {
  const codeRequest = createCodeRequest(submission);
  await sendCode(context, codeRequest);
  return renderPage(CODE_TEMPLATE, {
    title: PAGE_TITLE,
    email: codeRequest.email,
  });
}

async function submitCode(
  context: ServerContext,
  submission: Submission,
): Promise<string> {
  const codeRequest = createCodeRequest(submission);
  const {email} = codeRequest;
  const code = signInCodeSchema.safeParse(submission.code).data ?? '';
  await consumeCode(context, codeRequest, code);
  const userId = await findUserIdByEmail(context.database, email);
  if (!userId) {
    await deleteGuestData(context.database, email);
    return renderPage(NO_ACCOUNT_TEMPLATE, {title: 'No account found', email});
  }
  const expiresAtMs = context.clock.now().getTime() + CONFIRMATION_LIFETIME_MS;
  return renderPage(CONFIRMATION_TEMPLATE, {
    title: `${PAGE_TITLE}?`,
    email,
    warnings: listDeletionWarnings(await previewDeletion(context, userId)),
    // Proves the verified code to the last step, so that the warning can come between the two.
    token: `${userId}.${createSignature(context, CONFIRMATION_PURPOSE, userId, expiresAtMs)}`,
  });
}

async function submitConfirmation(
  context: ServerContext,
  {token}: Submission,
): Promise<string> {
  const [, userId = '', signature = ''] = /^(.*?)\.(.*)$/.exec(token) ?? [];
  if (!isValidSignature(context, CONFIRMATION_PURPOSE, userId, signature)) {
    throw new ApiError(
      400,
      'invalid_confirmation',
      'token is invalid or expired',
    );
  }
  await deleteAccount(context, userId);
  return renderPage(DELETED_TEMPLATE, {title: 'Account deleted'});
}

const STEPS = {
  email: {submitForm: submitEmail, retryTemplate: EMAIL_TEMPLATE},
  code: {submitForm: submitCode, retryTemplate: CODE_TEMPLATE},
  confirmation: {submitForm: submitConfirmation, retryTemplate: EMAIL_TEMPLATE},
};

/** Serves the page on which a user deletes an account without the app, which Google Play requires. */
export function createDeletionPages(context: ServerContext): Router {
  const router = Router();
  router.get(PAGE_PATH, (_request, response) => {
    response.send(renderPage(EMAIL_TEMPLATE, {title: PAGE_TITLE}));
  });
  router.post(
    PAGE_PATH,
    urlencoded({limit: '4kb'}),
    async (request, response) => {
      const form = parseInput(formSchema, request.body, 'body');
      const {submitForm, retryTemplate} = STEPS[form.step];
      response.set('Cache-Control', 'no-store');
      try {
        response.send(
          await submitForm(context, {
            ...form,
            ipAddress: getClientAddress(request),
          }),
        );
      } catch (error) {
        const errorMessage = MESSAGE_BY_ERROR_CODE[getErrorCode(error)];
        if (!errorMessage) {
          throw error;
        }
        response.status((error as ApiError).status).send(
          renderPage(retryTemplate, {
            title: PAGE_TITLE,
            email: form.email,
            errorMessage,
          }),
        );
      }
    },
  );
  return router;
}
