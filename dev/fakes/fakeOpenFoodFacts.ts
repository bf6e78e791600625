import express, {type Express, type Request, type Response} from 'express';
import type {ProviderRecord} from '../../server/src/integrations/openFoodFacts/productMapping';
import {renderOfferImage, SEED_OFFERS} from '../seed/catalog';

export const NUTELLA_BARCODE = '3017620422003';

const ERROR_STATUSES = {failing: 500, overloaded: 503, throttling: 429};

interface FakeProduct {
  record: ProviderRecord;
  renderImage?(): Promise<Buffer>;
}

/** The provider's rule: strip leading zeros, then pad to 8 or 13 digits. */
function normalizeCode(barcode: string): string {
  const digits = barcode.replace(/^0+/, '');
  return digits.padStart(digits.length <= 8 ? 8 : 13, '0');
}

/** Version 3 of the Open Food Facts product API, with the seeded offers' products and Nutella. */
export class FakeOpenFoodFacts {
  readonly app: Express = express();
  behavior: 'normal' | 'hanging' | keyof typeof ERROR_STATUSES = 'normal';
  readonly requests: {code: string; userAgent?: string}[] = [];
  private readonly productsByCode = new Map<string, FakeProduct>();
  private readonly pendingReplies: (() => void)[] = [];

  constructor() {
    for (const offer of SEED_OFFERS) {
      for (const product of offer.products) {
        this.addProduct(
          product.barcode,
          {
            product_name: product.name,
            brands: offer.brand ?? '',
            ingredients_text: product.ingredients,
            allergens_tags: product.allergenTags,
            traces_tags: product.traceTags,
            nutriscore_grade: product.nutriScore ?? 'unknown',
          },
          () => renderOfferImage(offer),
        );
      }
    }
    this.addProduct(NUTELLA_BARCODE, {
      product_name: 'Nutella',
      brands: 'Nutella, Ferrero',
      quantity: '400 g',
      ingredients_text:
        'Sugar, palm oil, _hazelnuts_ 13%, skim _milk_ powder 8.7%, fat-reduced cocoa 7.4%, emulsifier: lecithins (_soy_), vanillin',
      allergens_tags: ['en:milk', 'en:nuts', 'en:soybeans'],
      traces_tags: [],
      nutriscore_grade: 'e',
      nutriments: {
        'energy-kcal_100g': 539,
        sugars_100g: 56.3,
        'saturated-fat_100g': 10.6,
        salt_100g: 0.107,
        fiber_100g: 0,
        proteins_100g: 6.3,
      },
      nutrient_levels: {sugars: 'high', 'saturated-fat': 'high', salt: 'low'},
    });

    this.app.get('/api/v3/product/:code', (request, response) => {
      this.requests.push({
        code: request.params.code,
        userAgent: request.get('User-Agent'),
      });
      this.sendReply(request, response);
    });
    this.app.get('/images/:code', async (request, response) => {
      const image = await this.productsByCode
        .get(request.params.code)
        ?.renderImage?.();
      response
        .status(image ? 200 : 404)
        .type('png')
        .set('Cache-Control', 'max-age=86400')
        .send(image);
    });
  }

  addProduct(
    barcode: string,
    record: ProviderRecord,
    renderImage?: FakeProduct['renderImage'],
  ): void {
    this.productsByCode.set(normalizeCode(barcode), {record, renderImage});
  }

  /** Returns to normal behavior and answers the requests that hang. */
  resumeReplies(): void {
    this.behavior = 'normal';
    this.pendingReplies.splice(0).forEach(sendReply => sendReply());
  }

  private sendReply(
    request: Request<{code: string}>,
    response: Response,
  ): void {
    const code = normalizeCode(request.params.code);
    const product = this.productsByCode.get(code);
    if (this.behavior === 'hanging') {
      this.pendingReplies.push(() => this.sendReply(request, response));
    } else if (this.behavior !== 'normal') {
      response
        .status(ERROR_STATUSES[this.behavior])
        .send('<h1>Try again later</h1>');
    } else if (!product) {
      response
        .status(404)
        .json({code, status: 'failure', result: {id: 'product_not_found'}});
    } else {
      const record = {
        code,
        image_front_url:
          product.renderImage && `http://${request.get('Host')}/images/${code}`,
        ...product.record,
      };
      const fields = request.query.fields?.toString().split(',');
      response.json({
        code,
        status:
          code === request.params.code ? 'success' : 'success_with_warnings',
        result: {id: 'product_found'},
        product: Object.fromEntries(
          Object.entries(record).filter(
            ([field]) => fields?.includes(field) ?? true,
          ),
        ),
      });
    }
  }
}
