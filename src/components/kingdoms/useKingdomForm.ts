import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Kingdom, RaceId } from '../../world/kingdoms/kingdom';
import {
  createKingdomFormSchema,
  type KingdomDetails,
  type KingdomFormValues,
} from '../../world/kingdoms/kingdomForm';
import { suggestKingdomName } from '../../world/kingdoms/kingdomNames';
import { getCapital, type KingdomWorld } from '../../world/kingdoms/kingdomWorld';
import { suggestKingdom } from '../../world/kingdoms/placeKingdoms';

interface KingdomForm {
  form: UseFormReturn<KingdomFormValues, unknown, KingdomDetails>;
  suggestName: () => void;
  /** Also replaces a suggested name, but never one that the user typed or saved. */
  selectRace: (race: RaceId) => void;
}

function createInitialValues(world: KingdomWorld, kingdom?: Kingdom): KingdomFormValues {
  if (!kingdom) {
    return { ...suggestKingdom(world, Math.random), capital: undefined };
  }
  const { name, race, bannerId } = kingdom;
  return { name, race, bannerId, capital: getCapital(kingdom) };
}

/** `world` has only the other kingdoms. `kingdom` is undefined for a new one. */
export function useKingdomForm(world: KingdomWorld, kingdom?: Kingdom): KingdomForm {
  const [defaultValues] = useState(() => createInitialValues(world, kingdom));
  const [suggestedName, setSuggestedName] = useState(kingdom ? undefined : defaultValues.name);
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createKingdomFormSchema(world)),
    mode: 'onChange',
  });

  function suggestName(): void {
    const name = suggestKingdomName(world, form.getValues('race'), Math.random);
    setSuggestedName(name);
    form.setValue('name', name, { shouldDirty: true, shouldValidate: true });
  }

  function selectRace(race: RaceId): void {
    if (race !== form.getValues('race')) {
      form.setValue('race', race, { shouldDirty: true });
      if (form.getValues('name') === suggestedName) {
        suggestName();
      }
    }
  }

  return { form, suggestName, selectRace };
}
