import {sumBy} from 'es-toolkit';
import PostalMime, {type Email} from 'postal-mime';
import {countAmounts, getBlockText, parsePlainText, type Block} from './blocks';
import {detectFileType, type DocumentType} from './detectFileType';
import {DocumentError} from './documentError';
import {parseHtml} from './parseHtml';
import {renderBlocks} from './renderBlocks';
import type {RenderedPage} from './renderedPage';
import {renderPdf} from './renderPdf';

const MAX_ATTACHMENT_DEPTH = 3;
const MAX_ATTACHMENT_COUNT = 3;
/** A message with fewer amounts only accompanies its attachment. */
const MIN_RECEIPT_AMOUNT_COUNT = 3;

function parseMessageBody({
  from,
  subject,
  headers,
  html,
  text,
}: Email): Block[] {
  // The parsed date is in UTC, which can be the day after the sender's.
  const date = headers.find(({key}) => key === 'date')?.value;
  const headerLines = [
    from && `From: ${from.name} ${from.address ?? ''}`,
    date && `Date: ${date}`,
    subject && `Subject: ${subject}`,
  ];
  return [
    ...headerLines.flatMap(line =>
      parsePlainText((line ?? '').replace(/\s+/g, ' ')),
    ),
    ...(html ? parseHtml(html) : parsePlainText(text ?? '')),
  ];
}

/** Renders the first attached document that has more amounts than the message, or else the message. */
async function renderEmail(
  bytes: Uint8Array,
  depth: number,
): Promise<RenderedPage[]> {
  const email = await PostalMime.parse(bytes, {forceRfc822Attachments: true});
  const blocks = parseMessageBody(email);
  const amountCount = countAmounts(blocks.map(getBlockText).join(' '));
  const isCoverNote = amountCount < MIN_RECEIPT_AMOUNT_COUNT;
  const attachments = email.attachments.flatMap(({content, related}) => {
    const attachedBytes = new Uint8Array(content as ArrayBuffer);
    const type = detectFileType(attachedBytes);
    return depth < MAX_ATTACHMENT_DEPTH &&
      (type === 'pdf' || type === 'email' || (type === 'html' && !related))
      ? {attachedBytes, type}
      : [];
  });
  for (const {attachedBytes, type} of attachments.slice(
    0,
    MAX_ATTACHMENT_COUNT,
  )) {
    try {
      const pages = await renderDocument(attachedBytes, type, depth + 1);
      const boxes = pages.flatMap(page => page.boxes);
      if (
        boxes.length === 0
          ? isCoverNote
          : sumBy(boxes, box => countAmounts(box.text)) > amountCount
      ) {
        return pages;
      }
    } catch (error) {
      if (isCoverNote || !(error instanceof DocumentError)) {
        throw error;
      }
    }
  }
  return renderBlocks(blocks);
}

/** Runs no script and opens no address or file that the document names. */
export function renderDocument(
  bytes: Uint8Array,
  type: DocumentType,
  attachmentDepth: number = 0,
): Promise<RenderedPage[]> {
  if (type === 'pdf') {
    return renderPdf(bytes);
  }
  if (type === 'email') {
    return renderEmail(bytes, attachmentDepth);
  }
  const text = new TextDecoder().decode(bytes);
  return renderBlocks(type === 'html' ? parseHtml(text) : parsePlainText(text));
}
