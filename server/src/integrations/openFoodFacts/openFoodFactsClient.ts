import type {Config} from '../../config';

export class OpenFoodFactsClient {
  constructor(
    readonly config: Pick<Config, 'OPEN_FOOD_FACTS_URL' | 'MAIL_FROM'>,
  ) {}
}
