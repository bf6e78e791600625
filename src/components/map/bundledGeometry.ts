import encodedGeometry from '../../assets/map/geometry.json';
import {decodeGeometry} from './geometry';

/** Decoding is slow, so the app imports this module on first use. */
export const bundledGeometry = decodeGeometry(encodedGeometry);
