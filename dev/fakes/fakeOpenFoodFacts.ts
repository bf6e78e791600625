import express, {type Express} from 'express';

export class FakeOpenFoodFacts {
  readonly app: Express = express();
}
