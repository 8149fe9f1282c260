import { formatSlotDirectoryName } from './slots';

export type InstallTarget = 'android' | 'usb' | 'ios' | 'pc';

export type StepIllustrationId =
  | 'close-game'
  | 'send-zip'
  | 'connect-usb'
  | 'extract-zip'
  | 'open-directory'
  | 'rename-directory'
  | 'copy-directory'
  | 'load-slot'
  | 'confirm-grant';

export interface SystemPath {
  readonly system: string;
  readonly path: string;
}

export interface InstallStep {
  readonly illustrationId: StepIllustrationId;
  readonly text: string;
  readonly paths?: readonly SystemPath[];
}

export const ANDROID_GAME_DIRECTORY = 'Android/data/com.mkarpenko.worldbox';
export const ANDROID_SAVE_DIRECTORY = `${ANDROID_GAME_DIRECTORY}/files/saves`;

export const PC_SAVE_DIRECTORIES: readonly SystemPath[] = [
  { system: 'Windows', path: '%USERPROFILE%\\AppData\\LocalLow\\mkarpenko\\WorldBox\\saves' },
  { system: 'macOS', path: '~/Library/Application Support/mkarpenko/WorldBox/saves' },
  { system: 'Linux', path: '~/.config/unity3d/mkarpenko/WorldBox/saves' },
  {
    system: 'Linux with Proton',
    path: 'steamapps/compatdata/1206560/pfx/drive_c/users/steamuser/AppData/LocalLow/mkarpenko/WorldBox/saves',
  },
];

export const USB_ROUTE_NOTE =
  'Worth a try when the Files app will not open the game’s folder. We have not confirmed that it works, and your phone may hide the folder from a computer too.';

const ANDROID_PATHS = [{ system: 'Android', path: ANDROID_SAVE_DIRECTORY }];

function createDirectoryStep(instruction: string, paths: readonly SystemPath[]): InstallStep {
  const text = `${instruction} No such folder? Save in the game once.`;
  return { illustrationId: 'open-directory', text, paths };
}

function listPreparationSteps(target: InstallTarget, zipFileName: string): InstallStep[] {
  const closeStep: InstallStep = {
    illustrationId: 'close-game',
    text: 'Close WorldBox completely.',
  };
  const computerExtractionStep: InstallStep = {
    illustrationId: 'extract-zip',
    text: `Copy ${zipFileName} to the computer and extract it.`,
  };
  const pcDirectoryStep = createDirectoryStep('Open the game’s saves folder.', PC_SAVE_DIRECTORIES);

  switch (target) {
    case 'android':
      return [
        closeStep,
        { illustrationId: 'extract-zip', text: `Find ${zipFileName} in Downloads and extract it.` },
        createDirectoryStep('Open this folder in Android’s own Files app.', ANDROID_PATHS),
      ];
    case 'usb':
      return [
        closeStep,
        {
          illustrationId: 'connect-usb',
          text: 'Plug the phone into a computer, and choose File transfer on the phone.',
        },
        computerExtractionStep,
        createDirectoryStep('From the computer, open this folder on the phone.', ANDROID_PATHS),
      ];
    case 'ios':
      return [
        {
          illustrationId: 'send-zip',
          text: `Send ${zipFileName} to a computer that has WorldBox. We know of no way to add a world to the game on iPhone or iPad.`,
        },
        {
          illustrationId: 'extract-zip',
          text: 'On the computer, close WorldBox and extract the zip.',
        },
        pcDirectoryStep,
      ];
    case 'pc':
      return [closeStep, computerExtractionStep, pcDirectoryStep];
  }
}

/** Returns the user-facing steps that copy the world of `zipFileName` into `slot` of the game. */
export function getIllustratedSteps(
  target: InstallTarget,
  slot: number,
  zipFileName: string,
): InstallStep[] {
  const directoryName = formatSlotDirectoryName(slot);
  return [
    ...listPreparationSteps(target, zipFileName),
    {
      illustrationId: 'rename-directory',
      text: `If a ${directoryName} folder is already there, rename it to keep its world.`,
    },
    {
      illustrationId: 'copy-directory',
      text: `Copy the extracted ${directoryName} folder into saves.`,
    },
    { illustrationId: 'load-slot', text: `Open WorldBox and load slot ${slot}.` },
  ];
}

/** Returns the same steps as plain text, with each path on a CRLF-separated line of its own. */
export function getInstallSteps(
  target: InstallTarget,
  slot: number,
  zipFileName: string,
): string[] {
  return getIllustratedSteps(target, slot, zipFileName).map(({ text, paths = [] }) =>
    [text, ...paths.map(({ system, path }) => `   ${system}: ${path}`)].join('\r\n'),
  );
}
