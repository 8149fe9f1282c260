import type { RaceId } from '../../kingdoms/kingdom';
import { splitWords } from '../../text';

/** The values of a game-written subspecies and culture. */
export interface RaceTemplate {
  readonly subspeciesName: string;
  /** Follows the `phenotype_*` entry of `subspeciesTraits`. */
  readonly phenotypeIndex: number;
  readonly headCount: number;
  readonly chromosomes: readonly object[];
  readonly subspeciesTraits: readonly string[];
  readonly birthTraits: readonly string[];
  readonly cultureTraits: readonly string[];
  readonly onomastics: Readonly<Record<string, string>>;
  readonly nameTemplateSet: string;
}

const HUMAN_TEMPLATE: RaceTemplate = {
  subspeciesName: 'Homo Sapiens',
  phenotypeIndex: 2,
  headCount: 11,
  chromosomes: [
    {
      loci: splitWords(`
      speed_2 lifespan_2 damage_1 empty damage_1 empty empty speed_3 health_4 damage_1 speed_2
      stamina_3 offspring_1 intelligence_3 speed_3 bonus_female bad warfare_3 speed_1
      mutagenic damage_3 empty offspring_1 diplomacy_3`),
      super_loci: [3],
      void_loci: [21, 6, 5],
    },
    {
      loci: splitWords(`
      warfare_1 stewardship_1 bad empty damage_1 offspring_2 damage_1 damage_1 bonus_female
      lifespan_3 damage_1 stewardship_3`),
      super_loci: [],
      void_loci: [3],
      chromosome_type: 'chromosome_tiny',
    },
  ],
  subspeciesTraits: splitWords(`
      polyphasic_sleep nocturnal_dormancy prefrontal_cortex reproduction_strategy_viviparity
      gestation_long reproduction_sexual bad_genes advanced_hippocampus stomach amygdala
      phenotype_skin_skin_light fast_builders wernicke_area diet_omnivore`),
  birthTraits: [],
  cultureTraits: splitWords(`
      statue_lovers gossip_lovers pep_talks youth_reverence expansionists
      city_layout_the_grand_arrangement city_layout_stone_garden roads`),
  onomastics: {
    Unit: '0127M8F|0:bl br ch cl fr gr j kr l m n p s t v;1:a e i o u;2:ch ld lf lm nd rd rn rt;7:ald an an ard el ent er ert ich ied in on;8:a e elle ette ia ild ine ine und',
    Clan: '0f_12f3V4|0:de du la le;1:beu clau cour loix mont val vil;2:a e i o u;3:g l n r t v;4:bois clair court fleur font mont ville',
  },
  nameTemplateSet: 'human_frankish_set',
};

const ORC_TEMPLATE: RaceTemplate = {
  subspeciesName: 'Orcus Bellicus',
  phenotypeIndex: 9,
  headCount: 12,
  chromosomes: [
    {
      loci: splitWords(`
      empty warfare_2 mutagenic damage_1 birth_rate_1 offspring_4 empty damage_1 empty
      birth_rate_1 health_4 diplomacy_2 stamina_1 stamina_1 birth_rate_1 stamina_3 damage_3
      speed_2 speed_3 bonus_female empty speed_3 mutagenic damage_1`),
      super_loci: [6],
      void_loci: [0, 20, 8],
    },
    {
      loci: splitWords(`
      speed_2 intelligence_2 damage_1 empty stamina_1 health_3 stewardship_1 stamina_1 empty
      birth_rate_1 stewardship_3 health_2 empty armor_1 lifespan_3 birth_rate_1 warfare_3
      damage_2`),
      super_loci: [12],
      void_loci: [8, 3],
      chromosome_type: 'chromosome_small',
    },
  ],
  subspeciesTraits: splitWords(`
      fast_builders polyphasic_sleep prolonged_rest aggressive prefrontal_cortex
      reproduction_strategy_viviparity gestation_moderate reproduction_sexual bad_genes
      advanced_hippocampus stomach amygdala phenotype_skin_skin_green wernicke_area
      adaptation_swamp diet_omnivore diet_cannibalism`),
  birthTraits: ['regeneration', 'savage', 'nightchild', 'bloodlust'],
  cultureTraits: splitWords(`
      dense_dwellings tiny_legends xenophobic warriors_ascension shattered_crown
      buildings_spread training_potential fast_learners happiness_from_war`),
  onomastics: {
    Unit: '0101fC0fV1fC/1010fV1fC0fV/9_f9f/91|0:d g k n p r t z;1:a e o;9:agh az duz dzz ez igh ogh okh ord oz rid top uh urg uz',
    Clan: '01f_49f/4_01f9f/411f9f|0:ba da da de de ka ke ma me ra za ze zo;1:ba da da dada de de dede ka ke ma me ra za ze zo;4:baha baka daka daka deez deka deka deze doka doke kaka keka maka mako meka moko raka waha zaga zaza zega zoga zoko zomo;9:k z',
    Family:
      '01f_49f/4_01f9f/411f9f|0:ba da da de de ka ke ma me ra za ze zo;1:ba da da dada de de dede ka ke ma me ra za ze zo;4:baha baka daka daka deez deka deka deze doka doke kaka keka maka mako meka moko raka waha zaga zaza zega zoga zoko zomo;9:k z',
    City: '01010f9f/010f_010/9_9|0:d g k n p r t z;1:a e o;9:agh az duz dzz ez igh ogh okh ord oz rid top uh urg uz',
    Religion: '9fff_45df6_l|4:b d d d gr k k k vr wr z z z;5:a a a e e e o;6:g k rg;9:big',
    Kingdom:
      '3_4_010f_010/2f_010f_010/010f_010_5f/010f_010_4_6|0:d g k n p r t z;1:a e o;2:bad bloody green red strong tall the;3:axe axes blood club club;4:of;5:axes band boyz brothers fighters gang horde warriors;6:blood death glory;9:agh az duz dzz ez igh ogh okh ord oz rid top uh urg uz',
  },
  nameTemplateSet: 'orc_default_set',
};

/** No observed save has elves or dwarves, so they take the human ids, which are known to exist. */
export const RACE_TEMPLATES: Readonly<Record<RaceId, RaceTemplate>> = {
  human: HUMAN_TEMPLATE,
  orc: ORC_TEMPLATE,
  elf: {
    ...HUMAN_TEMPLATE,
    subspeciesName: 'Elvus',
    headCount: 12,
    cultureTraits: ['solitude_seekers'],
  },
  dwarf: {
    ...HUMAN_TEMPLATE,
    subspeciesName: 'Dworfus',
    headCount: 12,
    cultureTraits: ['roads', 'city_layout_the_grand_arrangement'],
  },
};
