import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {z} from 'zod';
import AppButton from '../../../components/AppButton';
import FormField from '../../../components/FormField';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import StateView from '../../../components/StateView';
import {useDialogs} from '../../../context/DialogContext';
import {useAppStore} from '../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../hooks/useAction';
import {describeError} from '../../../utils/errorMessages';

const formSchema = z.object({code: signInCodeSchema});

interface CodeFormProps {
  email: string;
  onChangeEmail(): void;
}

export default function CodeForm({
  email,
  onChangeEmail,
}: CodeFormProps): ReactElement {
  const {showToast} = useDialogs();
  const signIn = useAppStore('session', state => state.signIn);
  const requestCode = useAppStore('session', state => state.requestCode);
  const isOtherAccount = useAppStore(
    'session',
    ({user}) => user !== null && user.email !== email,
  );
  const hasAllergenAlerts = useAppStore(
    'settings',
    state => state.allergenIds.length > 0,
  );
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {code: ''},
  });

  const [handleSubmit, isSubmitting] = useExclusiveAction(
    form.handleSubmit(({code}) =>
      signIn(email, code).catch((error: unknown) =>
        form.setError('code', {message: describeError(error)}),
      ),
    ),
  );
  const [handleResend, isResending] = useExclusiveAction(async () => {
    await requestCode(email);
    form.reset();
    showToast('We sent a new code.');
  });

  return (
    <>
      <StateView
        isInCard
        icon="mark-email-read"
        iconColor="link"
        title="Check your inbox"
        message={`We sent a code to ${email}. It expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
      />
      {isOtherAccount && hasAllergenAlerts && (
        <Notice
          tone="warning"
          message="Signing in to a different account turns off the allergen alerts on this phone."
        />
      )}
      <FormField
        control={form.control}
        name="code"
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        icon="password"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
        onChangeText={code =>
          signInCodeSchema.safeParse(code).success && handleSubmit()
        }
        onSubmitEditing={() => handleSubmit()}
      />
      <AppButton
        title="Sign in"
        isLoading={isSubmitting}
        onPress={handleSubmit}
      />
      <Row isWrapping style={styles.links}>
        <AppButton
          type="clear"
          title="Resend code"
          isLoading={isResending}
          onPress={handleResend}
        />
        <AppButton type="clear" title="Change e-mail" onPress={onChangeEmail} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: {fontSize: 22, fontWeight: 'bold', letterSpacing: 6},
  links: {justifyContent: 'space-around'},
});
