import type {ReceiptSourceType} from '@cartpenny/domain';

export type DocumentType = Exclude<ReceiptSourceType, 'paper' | 'screenshot'>;

const SAMPLE_BYTE_COUNT = 65_536;
/** JPEG, PNG, WebP and HEIC. */
const IMAGE_SIGNATURE_PATTERN =
  /^(?:\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftyp(?:hei|hev|mif1|msf1))/s;
const PDF_SIGNATURE_PATTERN = /^.{0,1024}?%PDF-\d/s;
/** Header fields and their continuation lines, after the separator line of an mbox file, if any. */
const MAIL_HEADER_PATTERN =
  /^\s*(?:From .*\r?\n)?(?:[\w.-]+:.*\r?\n(?:[ \t].*\r?\n)*)+/;
const MAIL_FIELD_PATTERN =
  /^(?:MIME-Version|Content-Type|Message-ID|Received|Return-Path|Delivered-To):/im;
const HTML_TAG_PATTERN =
  /<(?:!doctype html|html|head|body|meta|table|div|span|p|br|ul|h[1-6])(?:\s|\/?>)/i;
const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\s\x80-\x9f]/u;

/** Returns the type that the content shows, whatever the file's name, or null for an unsupported file. */
export function detectFileType(
  bytes: Uint8Array,
): DocumentType | 'image' | null {
  const sample = Buffer.from(bytes.subarray(0, SAMPLE_BYTE_COUNT));
  const signature = sample.toString('latin1', 0, 2048);
  if (IMAGE_SIGNATURE_PATTERN.test(signature)) {
    return 'image';
  }
  const text = new TextDecoder().decode(sample);
  if (MAIL_FIELD_PATTERN.test(MAIL_HEADER_PATTERN.exec(text)?.[0] ?? '')) {
    return 'email';
  }
  if (PDF_SIGNATURE_PATTERN.test(signature)) {
    return 'pdf';
  }
  if (!text.trim() || CONTROL_CHARACTER_PATTERN.test(text)) {
    return null;
  }
  return HTML_TAG_PATTERN.test(text) ? 'html' : 'text';
}
