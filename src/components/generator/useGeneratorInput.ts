import { useState } from 'react';
import { DEFAULT_GEN_PARAMS, type GenParams } from '../../world/generation/genParams';
import {
  parseSeedLink,
  type SeedLinkParams,
  type SeedLinkProblem,
} from '../../world/generation/seedLink';
import { createRandomSeed } from '../../world/generation/worldNames';

interface GeneratorInput {
  readonly seedText: string;
  readonly params: GenParams;
  readonly linkProblem?: SeedLinkProblem;
  readonly appliedLinkCount: number;
  readonly lastLink?: SeedLinkParams;
}

interface GeneratorInputControls extends GeneratorInput {
  setSeedText: (seedText: string) => void;
  changeParams: (changedParams: Partial<GenParams>) => void;
  dismissLinkProblem: () => void;
}

/** A link with a problem leaves the seed and the settings as they are. */
function applyLink(input: GeneratorInput, link: SeedLinkParams): GeneratorInput {
  const result = parseSeedLink(link);
  if (result.problem) {
    return { ...input, lastLink: link, linkProblem: result.problem };
  }
  const appliedLinkCount = input.appliedLinkCount + 1;
  return { seedText: result.seed, params: result.params, appliedLinkCount, lastLink: link };
}

/** Holds the Generator's seed and settings, and replaces them whenever a new `link` arrives. */
export function useGeneratorInput(link: SeedLinkParams | undefined): GeneratorInputControls {
  const [input, setInput] = useState<GeneratorInput>(() => ({
    seedText: createRandomSeed(Math.random),
    params: DEFAULT_GEN_PARAMS,
    appliedLinkCount: 0,
  }));
  if (link && link !== input.lastLink) {
    setInput(applyLink(input, link));
  }
  return {
    ...input,
    setSeedText: (seedText) => setInput((current) => ({ ...current, seedText })),
    changeParams: (changedParams) =>
      setInput((current) => ({ ...current, params: { ...current.params, ...changedParams } })),
    dismissLinkProblem: () => setInput((current) => ({ ...current, linkProblem: undefined })),
  };
}
