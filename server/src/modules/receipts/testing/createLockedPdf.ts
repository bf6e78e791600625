import {PDFDocument, PDFHexString} from 'pdf-lib';

/** Returns a PDF whose encryption dictionary no empty password satisfies. */
export async function createLockedPdf(): Promise<Buffer> {
  const document = await PDFDocument.create();
  document.addPage();
  const {context} = document;
  const passwordHash = PDFHexString.of('ab'.repeat(32));
  context.trailerInfo.Encrypt = context.register(
    context.obj({
      Filter: 'Standard',
      V: 1,
      R: 2,
      P: -4,
      O: passwordHash,
      U: passwordHash,
    }),
  );
  return Buffer.from(await document.save({useObjectStreams: false}));
}
