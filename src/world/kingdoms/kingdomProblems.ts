import type { ProjectDetails } from '../project/worldProject';
import { createRandom } from '../random';
import { type CapitalProblem, findCapitalProblem, findNearestCapitalSite } from './capitalRules';
import { type Kingdom, MAXIMUM_KINGDOM_COUNT } from './kingdom';
import { upsertKingdom } from './kingdomForm';
import { createKingdomNameSchema, suggestKingdomName } from './kingdomNames';
import { excludeKingdom, getCapital, type KingdomWorld } from './kingdomWorld';
import { type Diplomacy, listWarsWithinAlliances, removeKingdom, setRelation } from './relations';
import { TownSurvey } from './townSurvey';

/** A reason why a project cannot be exported. */
export interface KingdomProblem {
  /** Unique among the problems of a project. */
  readonly id: string;
  readonly kingdomId: string;
  readonly message: string;
  readonly fixLabel: string;
  /** Valid for the project that it was computed from: list the problems again after a fix. */
  readonly fix: Partial<ProjectDetails>;
}

type KingdomProject = KingdomWorld & Diplomacy;
type ProblemReport = Pick<KingdomProblem, 'message' | 'fixLabel' | 'fix'>;

function describeInvalidCapital(kingdom: Kingdom, problem: CapitalProblem): string {
  const subject = `The capital of ${kingdom.name}`;
  switch (problem.kind) {
    case 'outside-map':
      return `${subject} is outside the map.`;
    case 'not-land':
      return `${subject} is in ${problem.tileName}. A capital must be on land.`;
    case 'unbuildable':
      return `${subject} is on ${problem.tileName}, where no town can be built.`;
    case 'occupied':
      return `${subject} is on the land of a city from the game.`;
    case 'too-close':
      return `${subject} is too close to the capital of ${problem.kingdomName}.`;
    case 'no-room':
      return `${subject} has too little open, flat land for a town.`;
  }
}

function changeKingdom(
  { kingdoms }: KingdomProject,
  kingdom: Kingdom,
  changes: Partial<Kingdom>,
): Partial<ProjectDetails> {
  return { kingdoms: upsertKingdom(kingdoms, { ...kingdom, ...changes }) };
}

function reportRemoval(project: KingdomProject, kingdom: Kingdom, message: string): ProblemReport {
  return { message, fixLabel: 'Remove kingdom', fix: removeKingdom(project, kingdom.id) };
}

/** Checks `kingdom` against `acceptedKingdoms` only, so that a clash is reported for one side. */
function checkKingdom(
  project: KingdomProject,
  kingdom: Kingdom,
  acceptedKingdoms: Kingdom[],
  survey: TownSurvey,
): ProblemReport | undefined {
  if (project.kingdoms.indexOf(kingdom) >= MAXIMUM_KINGDOM_COUNT) {
    const message = `${kingdom.name} is over the limit of ${MAXIMUM_KINGDOM_COUNT} kingdoms.`;
    return reportRemoval(project, kingdom, message);
  }
  const acceptedWorld = { ...project, kingdoms: acceptedKingdoms };
  const capitalProblem = findCapitalProblem(acceptedWorld, getCapital(kingdom), survey);
  if (capitalProblem) {
    const message = describeInvalidCapital(kingdom, capitalProblem);
    const site = findNearestCapitalSite(
      excludeKingdom(project, kingdom.id),
      getCapital(kingdom),
      survey,
    );
    if (!site) {
      return reportRemoval(project, kingdom, `${message} There is no room for it elsewhere.`);
    }
    const fix = changeKingdom(project, kingdom, { capitalX: site.x, capitalY: site.y });
    return { message, fixLabel: 'Move capital', fix };
  }
  if (!createKingdomNameSchema(acceptedWorld).safeParse(kingdom.name).success) {
    const name = suggestKingdomName(project, kingdom.race, createRandom(kingdom.id));
    return {
      message: `The kingdom name “${kingdom.name}” is taken, empty or too long.`,
      fixLabel: `Rename to ${name}`,
      fix: changeKingdom(project, kingdom, { name }),
    };
  }
  return undefined;
}

export function listKingdomProblems(project: KingdomProject): KingdomProblem[] {
  const survey = new TownSurvey(project);
  const problems: KingdomProblem[] = [];
  const acceptedKingdoms: Kingdom[] = [];
  for (const kingdom of project.kingdoms) {
    const report = checkKingdom(project, kingdom, acceptedKingdoms, survey);
    if (report) {
      problems.push({ id: `kingdom-${kingdom.id}`, kingdomId: kingdom.id, ...report });
    } else {
      acceptedKingdoms.push(kingdom);
    }
  }
  for (const [first, second] of listWarsWithinAlliances(project)) {
    problems.push({
      id: `war-${first.id}-${second.id}`,
      kingdomId: first.id,
      message: `${first.name} and ${second.name} are at war but in the same alliance.`,
      fixLabel: 'End the war',
      fix: { relations: setRelation(project, [first, second], 'allied') },
    });
  }
  return problems;
}
