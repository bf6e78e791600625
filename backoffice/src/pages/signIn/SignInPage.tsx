import {
  emailSchema,
  SIGN_IN_CODE_LENGTH,
  signInCodeSchema,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {Button, Card, Stack, Typography} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {api, useSessionStore} from '../../api';
import FormTextField from '../../components/FormTextField';
import {describeError} from '../../describeError';

export default function SignInPage(): ReactElement {
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useForm({
    resolver: zodResolver(
      z.object({
        email: emailSchema,
        code: isCodeSent ? signInCodeSchema : z.string(),
      }),
    ),
    defaultValues: {email: '', code: ''},
    reValidateMode: 'onSubmit',
  });

  const handleSubmit = form.handleSubmit(async ({email, code}) => {
    try {
      if (isCodeSent) {
        const {token} = await api.auth.verifyCode({body: {email, code}});
        useSessionStore.setState({token});
      } else {
        await api.auth.requestCode({body: {email}});
        form.reset({email, code: ''});
        setIsCodeSent(true);
      }
    } catch (error) {
      form.setError(isCodeSent ? 'code' : 'email', {
        message: describeError(error),
      });
    }
  });

  return (
    <Card sx={{maxWidth: 400, mx: 'auto', mt: 10, p: 3}}>
      <Stack component="form" noValidate spacing={2} onSubmit={handleSubmit}>
        <Typography variant="h1">Staff sign-in</Typography>
        <Typography color="textSecondary">
          {isCodeSent
            ? `Enter the code sent to ${form.getValues('email')}.`
            : "We'll e-mail you a sign-in code."}
        </Typography>
        {isCodeSent ? (
          <FormTextField
            key="code"
            control={form.control}
            name="code"
            label={`${SIGN_IN_CODE_LENGTH}-digit code`}
            autoComplete="one-time-code"
            autoFocus
          />
        ) : (
          <FormTextField
            key="email"
            control={form.control}
            name="email"
            label="E-mail"
            type="email"
            autoComplete="email"
            autoFocus
          />
        )}
        <Button
          type="submit"
          variant="contained"
          loading={form.formState.isSubmitting}>
          {isCodeSent ? 'Sign in' : 'Send code'}
        </Button>
        {isCodeSent && (
          <Button onClick={() => setIsCodeSent(false)}>Start over</Button>
        )}
      </Stack>
    </Card>
  );
}
