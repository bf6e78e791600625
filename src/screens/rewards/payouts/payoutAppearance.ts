import {PAYOUT_METHOD_LABELS, type Payout} from '@cartpenny/domain';
import type {StatusAppearance} from '../../../components/tones';

export function getPayoutAppearance({
  status,
  method,
  isUnclaimed,
  isCancelRequested,
  isHeld,
  isDelayed,
  failureMessage,
}: Payout): StatusAppearance & {explanation: string} {
  const provider = PAYOUT_METHOD_LABELS[method];
  if (status === 'sent') {
    return {
      title: 'Sent',
      tone: 'success',
      explanation: `The money is in your ${provider} account.`,
    };
  }
  if (failureMessage !== null) {
    return {
      title: 'Not sent',
      tone: 'error',
      explanation: `We didn't send this cash out or take it from your balance. ${failureMessage}`,
    };
  }
  if (status === 'failed') {
    return isCancelRequested
      ? {
          title: 'Canceled',
          tone: 'neutral',
          icon: 'undo',
          explanation: 'The money is back in your available balance.',
        }
      : {
          title: 'Failed',
          tone: 'error',
          explanation: `${provider} couldn't complete it. The money is back in your available balance.`,
        };
  }
  if (isCancelRequested) {
    return {
      title: 'Canceling',
      tone: 'neutral',
      explanation: `The money returns to your balance as soon as ${provider} releases it.`,
    };
  }
  if (isUnclaimed) {
    return {
      title: 'Unclaimed',
      tone: 'warning',
      explanation: `No ${provider} account uses this e-mail or number. Add it to yours within 30 days, or cancel to get the money back now.`,
    };
  }
  return isDelayed
    ? {
        title: isHeld ? 'On hold' : 'Delayed',
        tone: 'warning',
        icon: 'schedule',
        explanation:
          "Your money is held for you, and we're checking this cash out. We'll tell you when that's done.",
      }
    : {
        title: 'Processing',
        tone: 'info',
        icon: 'schedule',
        explanation: `We're waiting for ${provider} to confirm. This usually takes a few minutes.`,
      };
}
