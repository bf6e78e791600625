import type {ReactElement} from 'react';
import AppText from '../../../components/AppText';
import PhotoStrip, {
  type StripPhoto,
} from '../../../components/photos/PhotoStrip';
import {useAppStore} from '../../../context/RuntimeContext';
import type {LocalTicket} from '../../../services/tickets/TicketRepository';
import {describeErrorCode} from '../../../utils/errorMessages';
import ScreenshotPicker from './ScreenshotPicker';

/** A sent ticket's screenshot: uploaded, waiting, or refused with a way to replace it. */
export default function TicketScreenshot({
  ticket: {id, token, attachmentKey, screenshotPath, screenshotErrorCode},
}: {
  ticket: LocalTicket;
}): ReactElement | null {
  const addScreenshot = useAppStore('tickets', state => state.addScreenshot);
  if (screenshotErrorCode) {
    return (
      <>
        <AppText color="error" role="alert">
          Your screenshot wasn't attached.{' '}
          {describeErrorCode(screenshotErrorCode)}
        </AppText>
        <ScreenshotPicker onPick={image => addScreenshot(id, image)} />
      </>
    );
  }
  const photo: StripPhoto = screenshotPath
    ? {path: screenshotPath, badge: 'waiting'}
    : {key: attachmentKey, ticketToken: token ?? undefined};
  return screenshotPath || attachmentKey ? (
    <PhotoStrip photos={[photo]} />
  ) : null;
}
