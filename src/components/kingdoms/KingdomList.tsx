import type { ReactElement } from 'react';
import { formatCount } from '../../utils/formatting';
import { decodeBanner, getGameKingdomBanner } from '../../world/kingdoms/banner';
import type { Kingdom, RelationState } from '../../world/kingdoms/kingdom';
import { createRelationMatrix, type Diplomacy } from '../../world/kingdoms/relations';
import type { GameKingdom } from '../../world/project/playedWorld';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { RowList, TouchableRow } from '../common/RowList';
import { Section } from '../common/Section';
import { RACE_NAMES } from './kingdomLabels';
import { KingdomRow } from './KingdomRow';

function describeKingdom(kingdom: Kingdom, states: RelationState[]): string {
  const allyCount = states.filter((state) => state === 'allied').length;
  const warCount = states.filter((state) => state === 'war').length;
  return [
    RACE_NAMES[kingdom.race],
    allyCount > 0 && `${allyCount} ${allyCount === 1 ? 'ally' : 'allies'}`,
    warCount > 0 && formatCount(warCount, 'war'),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface KingdomListProps {
  diplomacy: Diplomacy;
  onOpen: (kingdomId: string) => void;
}

export function KingdomList({ diplomacy, onOpen }: KingdomListProps): ReactElement {
  const matrix = createRelationMatrix(diplomacy);
  return (
    <RowList>
      {diplomacy.kingdoms.map((kingdom, index) => {
        const caption = describeKingdom(kingdom, matrix[index]);
        return (
          <TouchableRow
            key={kingdom.id}
            label={`${kingdom.name}, ${caption}`}
            onPress={() => onOpen(kingdom.id)}
          >
            <KingdomRow
              design={decodeBanner(kingdom.bannerId)}
              title={kingdom.name}
              caption={caption}
              accessory={<Icon name="chevron-right" color="textSecondary" />}
            />
          </TouchableRow>
        );
      })}
    </RowList>
  );
}

function describeGameKingdom({ speciesId, population }: GameKingdom): string {
  const raceName = Object.entries(RACE_NAMES).find(([race]) => race === speciesId)?.[1];
  const speciesName = speciesId.replace(/_/g, ' ').replace(/^./, (letter) => letter.toUpperCase());
  return [raceName ?? speciesName, formatCount(population, 'citizen')].filter(Boolean).join(' · ');
}

export function GameKingdomList({ kingdoms }: { kingdoms: GameKingdom[] }): ReactElement {
  return (
    <Section title="From the game">
      <RowList>
        {kingdoms.map((kingdom, index) => (
          <KingdomRow
            key={index}
            design={getGameKingdomBanner(kingdom)}
            title={kingdom.name}
            caption={describeGameKingdom(kingdom)}
            accessory={<Icon name="lock-outline" color="textSecondary" size={20} />}
          />
        ))}
      </RowList>
      <AppText variant="caption" color="textSecondary">
        These came with the imported save and can only be changed in the game.
      </AppText>
    </Section>
  );
}
