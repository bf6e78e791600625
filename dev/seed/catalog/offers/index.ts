import type {OfferCategory} from '@cartpenny/domain';
import {BABY_OFFERS} from './baby';
import {BAKERY_OFFERS} from './bakery';
import {BEVERAGES_OFFERS} from './beverages';
import {DAIRY_OFFERS} from './dairy';
import {FROZEN_OFFERS} from './frozen';
import {HOUSEHOLD_OFFERS} from './household';
import {MEAT_OFFERS} from './meat';
import {PANTRY_OFFERS} from './pantry';
import {PERSONAL_CARE_OFFERS} from './personalCare';
import {PET_OFFERS} from './pet';
import {PRODUCE_OFFERS} from './produce';
import {SNACKS_OFFERS} from './snacks';
import type {OfferDefinition} from './offerDefinition';

export const DEFINITIONS_BY_CATEGORY: Record<OfferCategory, OfferDefinition[]> =
  {
    produce: PRODUCE_OFFERS,
    dairy: DAIRY_OFFERS,
    meat: MEAT_OFFERS,
    bakery: BAKERY_OFFERS,
    frozen: FROZEN_OFFERS,
    pantry: PANTRY_OFFERS,
    snacks: SNACKS_OFFERS,
    beverages: BEVERAGES_OFFERS,
    household: HOUSEHOLD_OFFERS,
    personal_care: PERSONAL_CARE_OFFERS,
    baby: BABY_OFFERS,
    pet: PET_OFFERS,
  };
