import type {Palette} from '@cartpenny/domain';
import type {IconName} from './AppIcon';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export const TONES: Record<Tone, {color: keyof Palette; icon: IconName}> = {
  neutral: {color: 'secondaryText', icon: 'schedule'},
  info: {color: 'link', icon: 'info-outline'},
  success: {color: 'success', icon: 'check-circle'},
  warning: {color: 'warning', icon: 'warning-amber'},
  error: {color: 'error', icon: 'error-outline'},
};

/** How a status is shown: colour alone never carries it. */
export interface StatusAppearance {
  title: string;
  tone: Tone;
  icon?: IconName;
}
