import {z} from 'zod';

export const nutriScoreSchema = z.enum(['a', 'b', 'c', 'd', 'e']);
export type NutriScore = z.infer<typeof nutriScoreSchema>;

/** The label's colours, the same in both themes. E is darkened to keep a contrast of 4.5:1. */
export const NUTRI_SCORE_GRADES: Record<
  NutriScore,
  {description: string; fillColor: string; textColor: string}
> = {
  a: {
    description: 'Very good nutritional quality',
    fillColor: '#038141',
    textColor: '#ffffff',
  },
  b: {
    description: 'Good nutritional quality',
    fillColor: '#85bb2f',
    textColor: '#212121',
  },
  c: {
    description: 'Average nutritional quality',
    fillColor: '#fecb02',
    textColor: '#212121',
  },
  d: {
    description: 'Low nutritional quality',
    fillColor: '#ee8100',
    textColor: '#212121',
  },
  e: {
    description: 'Very low nutritional quality',
    fillColor: '#d9380e',
    textColor: '#ffffff',
  },
};
