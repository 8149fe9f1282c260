import { formatCount } from '../../utils/formatting';
import { resolveMods } from '../../world/mods/modStack';
import type { ImportedWorld } from '../../world/saveFormat/importWorld';
import type { DetailRowProps } from './DetailRow';

const MAXIMUM_LISTED_NAME_COUNT = 6;

/** Returns no row for an empty list. */
function describeList(
  icon: DetailRowProps['icon'],
  singularNoun: string,
  items: readonly { name: string }[],
): DetailRowProps[] {
  const names = items.slice(0, MAXIMUM_LISTED_NAME_COUNT).map(({ name }) => name);
  const restCount = items.length - names.length;
  const text = names.join(', ') + (restCount > 0 ? ` and ${restCount} more` : '');
  return items.length > 0 ? [{ icon, title: formatCount(items.length, singularNoun), text }] : [];
}

/** Returns what an import of `world` brings besides its map. */
export function listWorldDetails({ draft, customMods }: ImportedWorld): DetailRowProps[] {
  const { playedWorld, sourceSave, seed, kingdoms = [], modIds = [] } = draft;
  if (playedWorld) {
    const saveRow: DetailRowProps = {
      icon: 'shield-check-outline',
      title: 'A world from the game',
      text: playedWorld.hasRecords
        ? 'Its creatures, buildings, laws and history are kept when you edit and install it.'
        : 'Its laws and ages are kept when you edit and install it.',
    };
    const kingdomRows = describeList('crown-outline', 'kingdom', playedWorld.kingdoms);
    return sourceSave ? [saveRow, ...kingdomRows] : [];
  }
  return [
    {
      icon: 'feather',
      title: 'Made with Terraquill',
      text: seed === undefined ? 'It comes back as it was made.' : `From the seed ${seed}`,
    },
    ...describeList('crown-outline', 'kingdom', kingdoms),
    ...describeList('tune-variant', 'mod', resolveMods(modIds, customMods)),
  ];
}
