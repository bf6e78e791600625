import {MAX_TICKET_MESSAGE_LENGTH, ticketFormSchema} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import FormField from '../../../components/FormField';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScreenFooter from '../../../components/ScreenFooter';
import ScrollContent from '../../../components/ScrollContent';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import type {StackScreenProps} from '../../../navigation/types';
import {getTicketDraftKey} from '../../../stores/ticketStore';
import {describeError} from '../../../utils/errorMessages';
import ScreenshotPicker from './ScreenshotPicker';

export default function TicketFormScreen({
  navigation,
  route: {params: link = {}},
}: StackScreenProps<'TicketForm'>): ReactElement {
  const {draftsByKey, tickets, saveDraftText, sendTicket, setDraftScreenshot} =
    useAppStore('tickets', state => state);
  const accountEmail = useAppStore('session', state => state.user?.email);
  const draftKey = getTicketDraftKey(link);
  const draft = draftsByKey[draftKey];
  const form = useForm({
    resolver: zodResolver(ticketFormSchema),
    defaultValues: {
      contactEmail:
        draft?.contactEmail ?? accountEmail ?? tickets[0]?.contactEmail ?? '',
      message: draft?.message ?? '',
    },
  });
  const {errors, isSubmitting} = form.formState;
  const message = useWatch({control: form.control, name: 'message'});

  const handleTextChange = useAction(() =>
    saveDraftText(draftKey, form.getValues()),
  );
  const handleScreenshotRemove = useAction(() =>
    setDraftScreenshot(draftKey, null),
  );
  const handleSubmit = form.handleSubmit(async text => {
    try {
      const ticketId = await sendTicket(link, text);
      if (navigation.isFocused()) {
        navigation.replace('TicketDetail', {ticketId});
      }
    } catch (error) {
      form.setError('root', {
        message: `${describeError(error)} Your draft is saved.`,
      });
    }
  });

  return (
    <Screen>
      <ScrollContent>
        {(link.receiptId ?? link.payoutId) !== undefined && (
          <Notice
            tone="info"
            icon="link"
            message={`We'll include the details of this ${link.receiptId ? 'receipt' : 'cash out'}.`}
          />
        )}
        <Card wrapperStyle={styles.form}>
          <FormField
            control={form.control}
            name="contactEmail"
            label="Contact e-mail"
            icon="mail-outline"
            hint="We'll answer here and at this address."
            placeholder="you@email.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={handleTextChange}
          />
          <FormField
            control={form.control}
            name="message"
            label="Message"
            hint={`${message.length} / ${MAX_TICKET_MESSAGE_LENGTH}`}
            placeholder="What happened, and what did you expect?"
            multiline
            onChangeText={handleTextChange}
          />
          <View style={styles.screenshotField}>
            <AppText variant="label" color="secondaryText">
              Screenshot (optional)
            </AppText>
            <ScreenshotPicker
              path={draft?.screenshotPath}
              onPick={image => setDraftScreenshot(draftKey, image)}
              onRemove={isSubmitting ? undefined : handleScreenshotRemove}
            />
          </View>
        </Card>
      </ScrollContent>
      <ScreenFooter>
        {errors.root?.message !== undefined && (
          <Notice tone="error" message={errors.root.message} />
        )}
        <AppButton
          title="Send ticket"
          icon="send"
          isLoading={isSubmitting}
          onPress={handleSubmit}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({form: {gap: 20}, screenshotField: {gap: 8}});
