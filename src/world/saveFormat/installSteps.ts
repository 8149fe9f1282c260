import { formatSlotDirectoryName } from './slots';

export type InstallTarget = 'android' | 'ios' | 'pc';

const ANDROID_SAVE_DIRECTORY = 'Android/data/com.mkarpenko.worldbox/files/saves';

export const PC_SAVE_DIRECTORIES: readonly { system: string; path: string }[] = [
  { system: 'Windows', path: '%USERPROFILE%\\AppData\\LocalLow\\mkarpenko\\WorldBox\\saves' },
  { system: 'macOS', path: '~/Library/Application Support/mkarpenko/WorldBox/saves' },
  { system: 'Linux', path: '~/.config/unity3d/mkarpenko/WorldBox/saves' },
];

/** Returns the user-facing steps that copy the world of `zipFileName` into `slot` of the game. */
export function getInstallSteps(
  target: InstallTarget,
  slot: number,
  zipFileName: string,
): string[] {
  const directoryName = formatSlotDirectoryName(slot);
  const copySteps = [
    `If a ${directoryName} folder is already there, rename it to keep its world.`,
    `Copy the extracted ${directoryName} folder into saves.`,
    `Open WorldBox and load slot ${slot}.`,
  ];
  const pcDirectoryStep = 'Open the game’s saves folder. No such folder? Save in the game once.';

  switch (target) {
    case 'android':
      return [
        'Close WorldBox completely.',
        `Find ${zipFileName} in Downloads and extract it.`,
        `In Android’s own Files app, open ${ANDROID_SAVE_DIRECTORY}. No such folder? Save in the game once.`,
        ...copySteps,
      ];
    case 'ios':
      return [
        `Send ${zipFileName} to a computer that has WorldBox. We know of no way to add a world to the game on iPhone or iPad.`,
        'On the computer, close WorldBox and extract the zip.',
        pcDirectoryStep,
        ...copySteps,
      ];
    case 'pc':
      return [
        'Close WorldBox completely.',
        `Copy ${zipFileName} to the computer and extract it.`,
        pcDirectoryStep,
        ...copySteps,
      ];
  }
}
