import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { playHaptic } from '../../utils/haptics';
import { findSeedLinkPath } from '../../world/generation/seedLink';
import { createRandomSeed } from '../../world/generation/worldNames';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';

interface SeedFieldProps {
  value: string;
  errorMessage?: string;
  onChange: (text: string) => void;
}

export function SeedField({ value, errorMessage, onChange }: SeedFieldProps): ReactElement {
  const linkTo = useLinkTo();

  /** Many messengers do not make an app's link tappable, so a pasted link opens too. */
  function handleChangeText(text: string): void {
    const linkPath = findSeedLinkPath(text);
    if (linkPath === undefined) {
      onChange(text);
    } else {
      linkTo(linkPath);
    }
  }

  function handleRoll(): void {
    playHaptic('selection');
    onChange(createRandomSeed(Math.random));
  }

  return (
    <TextField
      label="Seed"
      variant="number"
      value={value}
      onChangeText={handleChangeText}
      errorMessage={errorMessage}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      trailingControl={
        <IconButton label="Random seed" icon="dice-5-outline" color="accent" onPress={handleRoll} />
      }
    />
  );
}
