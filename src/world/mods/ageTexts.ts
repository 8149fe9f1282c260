import type { AgeId } from './ages';

interface AgeText {
  readonly name: string;
  readonly description: string;
}

export const AGE_TEXTS: Record<AgeId, AgeText> = {
  age_hope: { name: 'Hope', description: 'Mild times. Towns are loyal and kingdoms get along.' },
  age_sun: { name: 'Sun', description: 'So hot and dry that trees die.' },
  age_dark: { name: 'Dark', description: 'Night never ends, and crops struggle.' },
  age_tears: { name: 'Tears', description: 'Rain all the time, which puts out fires.' },
  age_moon: { name: 'Moon', description: 'A long night under the moon.' },
  age_chaos: { name: 'Chaos', description: 'Towns turn disloyal and kingdoms fall out.' },
  age_wonders: { name: 'Wonders', description: 'A time of magic.' },
  age_ice: { name: 'Ice', description: 'The whole world is cold, and crops struggle.' },
  age_ash: { name: 'Ash', description: 'Ash makes people ill and towns less loyal.' },
  age_despair: { name: 'Despair', description: 'Both cold and dark, and crops struggle.' },
  age_unknown: { name: 'Random', description: 'The game picks an age.' },
};
