import {formatGtin, type CodeFormat} from '@cartpenny/domain';
import {toBuffer} from 'bwip-js/node';
import dayjs from 'dayjs';
import {createBarcodeOptions} from '../../src/components/codes/barcodeOptions';
import {NUTELLA_BARCODE} from '../fakes/fakeOpenFoodFacts';
import {SEED_OFFERS} from '../seed/catalog';
import type {Sample} from './sample';

const SEEDED_PRODUCT_COUNT = 6;

export function renderCodeImage(
  value: string,
  format: CodeFormat = 'qr',
): Promise<Buffer> {
  return toBuffer(
    format === 'qr'
      ? {
          bcid: 'qrcode',
          text: value,
          scale: 4,
          padding: 8,
          backgroundcolor: 'ffffff',
        }
      : createBarcodeOptions(value, format),
  );
}

function createSample(
  label: string,
  value: string,
  format?: CodeFormat,
): Sample {
  return {
    label,
    mimeType: 'image/png',
    renderImage: () => renderCodeImage(value, format),
  };
}

export function listSampleCodes(now: Date): Sample[] {
  const eventDate = dayjs(now).add(7, 'day').format('YYYYMMDD');
  return [
    ...SEED_OFFERS.flatMap(({products}) => products)
      .filter(({allergenTags}) => allergenTags.length > 0)
      .slice(0, SEEDED_PRODUCT_COUNT)
      .map(({name, barcode}) =>
        createSample(name, formatGtin(barcode), 'upc_a'),
      ),
    createSample('Nutella', NUTELLA_BARCODE, 'ean13'),
    createSample('Product with no data', '036000291452', 'upc_a'),
    createSample('Store label', '212345004999', 'upc_a'),
    createSample('Link', 'https://recipes.example/weeknight-pasta'),
    createSample(
      'Contact',
      'BEGIN:VCARD\nVERSION:3.0\nFN:Maria Alvarez\nORG:Alvarez Bakery\nTITLE:Owner\nTEL:+1 312 555 0142\nEMAIL:maria@bakery.example\nADR:;;418 Maple St;Chicago;IL;60614\nEND:VCARD',
    ),
    createSample('Phone number', 'tel:+13125550142'),
    createSample(
      'E-mail',
      'mailto:orders@bakery.example?subject=Birthday%20cake',
    ),
    createSample('Text message', 'SMSTO:+13125550142:Is my order ready?'),
    createSample(
      'Event',
      `BEGIN:VEVENT\nSUMMARY:Farmers market\nDTSTART:${eventDate}T090000\nDTEND:${eventDate}T130000\nLOCATION:Lincoln Park\nEND:VEVENT`,
    ),
    createSample('Wi-Fi network', 'WIFI:T:WPA;S:Corner Cafe;P:espresso-42;;'),
    createSample(
      'Product with a link',
      `https://brand.example/01/0${NUTELLA_BARCODE}`,
    ),
    createSample('Location', 'geo:41.9214,-87.6337?q=Farmers%20market'),
    createSample(
      'Authenticator setup',
      'otpauth://totp/Corner%20Cafe:maria@bakery.example?secret=JBSWY3DPEHPK3PXP',
    ),
    createSample('Loyalty card', 'MEMBER-20417788', 'code128'),
  ];
}
