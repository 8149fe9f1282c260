import { useState, type ReactElement } from 'react';
import type { ModConflict } from '../../world/mods/modStack';
import type { RuleMod } from '../../world/mods/ruleMod';
import { listSetSwitches } from '../../world/mods/ruleSwitches';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { LawValueList } from './LawValueList';
import { ModDeletion } from './ModDeletion';
import { describeMod } from './ModRow';
import { INFERRED_EFFECT_NOTE } from './SwitchBrowser';

interface ModSheetProps {
  mod: RuleMod;
  conflicts: readonly ModConflict[];
  onOpenBuilder: (params: { modId: string; isCopy: boolean }) => void;
  onClose: () => void;
}

/** What a mod changes, and the actions on it. */
export function ModSheet({ mod, conflicts, onOpenBuilder, onClose }: ModSheetProps): ReactElement {
  const [isDeleting, setIsDeleting] = useState(false);

  function describeOverride(switchId: string): string | undefined {
    const conflict = conflicts.find(
      ({ overriddenMod, switchIds }) => overriddenMod === mod && switchIds.includes(switchId),
    );
    return conflict && `${conflict.winningMod.name} overrides this`;
  }

  if (isDeleting) {
    return (
      <Sheet title="Delete mod?" isVisible onClose={onClose}>
        <ModDeletion mod={mod} onCancel={() => setIsDeleting(false)} onDeleted={onClose} />
      </Sheet>
    );
  }
  const actions = [
    !mod.preset && {
      label: 'Edit',
      onPress: () => onOpenBuilder({ modId: mod.id, isCopy: false }),
    },
    {
      label: mod.preset ? 'Make my own version' : 'Duplicate',
      onPress: () => onOpenBuilder({ modId: mod.id, isCopy: true }),
    },
    !mod.preset && { label: 'Delete', onPress: () => setIsDeleting(true) },
  ].filter((action) => action !== false);
  const hasInferredEffect = listSetSwitches(mod.laws).some(({ explanation }) =>
    explanation.includes('should'),
  );
  return (
    <Sheet title={mod.name} isVisible onClose={onClose}>
      <AppText color="textSecondary">{describeMod(mod)}</AppText>
      <ButtonRow>
        {actions.map((action) => (
          <Button key={action.label} {...action} variant="secondary" isCompact />
        ))}
      </ButtonRow>
      <Section title="What it changes">
        <LawValueList laws={mod.laws} getNote={describeOverride} />
        {hasInferredEffect && (
          <AppText variant="caption" color="textSecondary">
            {INFERRED_EFFECT_NOTE}
          </AppText>
        )}
      </Section>
    </Sheet>
  );
}
