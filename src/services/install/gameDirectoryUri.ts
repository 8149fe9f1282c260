import {
  ANDROID_GAME_DIRECTORY,
  ANDROID_SAVE_DIRECTORY,
} from '../../world/saveFormat/installSteps';

/** This provider's document ids are `<volume>:<path>`. The game saves on the primary volume. */
const PROVIDER_URI = 'content://com.android.externalstorage.documents';
const VOLUME_PREFIX = encodeURIComponent('primary:');

export const GAME_DOCUMENT_URI = `${PROVIDER_URI}/document/${VOLUME_PREFIX}${encodeURIComponent(ANDROID_GAME_DIRECTORY)}`;

/**
 * Returns the directory names that lead from `treeUri` to `saves`. Returns undefined unless
 * `treeUri` is the game's directory, its `files` or its `saves`.
 */
export function findSavesSubpath(treeUri: string): string[] | undefined {
  const savesNames = ANDROID_SAVE_DIRECTORY.split('/');
  for (let depth = ANDROID_GAME_DIRECTORY.split('/').length; depth <= savesNames.length; depth++) {
    const encodedPath = encodeURIComponent(savesNames.slice(0, depth).join('/'));
    if (`${treeUri}/`.startsWith(`${PROVIDER_URI}/tree/${VOLUME_PREFIX}${encodedPath}/`)) {
      return savesNames.slice(depth);
    }
  }
  return undefined;
}
