import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { ButtonRow } from '../components/common/ButtonRow';
import { HeaderCount } from '../components/common/HeaderCount';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { StackScreen } from '../components/common/StackScreen';
import { GameKingdomList, KingdomList } from '../components/kingdoms/KingdomList';
import { KingdomOverviewMap } from '../components/kingdoms/KingdomOverviewMap';
import { KingdomPlaceholder } from '../components/kingdoms/KingdomPlaceholder';
import { PlaceKingdomsSheet } from '../components/kingdoms/PlaceKingdomsSheet';
import { RelationMatrix } from '../components/kingdoms/RelationMatrix';
import { SaveFailureBanners } from '../components/worlds/SaveFailureBanners';
import { useEditorStore } from '../hooks/useAppContext';
import type { RootScreenProps } from '../navigation/routes';
import { sizes, spacing } from '../theme/tokens';
import { MAXIMUM_KINGDOM_COUNT } from '../world/kingdoms/kingdom';
import { listKingdomProblems } from '../world/kingdoms/kingdomProblems';
import type { ProjectDetails } from '../world/project/worldProject';

const TABS = [
  { value: 'list', label: 'List' },
  { value: 'relations', label: 'Relations' },
] as const;

export function KingdomsScreen({ navigation }: RootScreenProps<'Kingdoms'>): ReactElement | null {
  const project = useEditorStore((state) => state.session?.project);
  const updateProjectDetails = useEditorStore((state) => state.updateProjectDetails);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('list');
  const [isPlacing, setIsPlacing] = useState(false);
  const problems = useMemo(() => (project ? listKingdomProblems(project) : []), [project]);
  if (!project) {
    return null;
  }

  const kingdomCount = project.kingdoms.length;
  const gameKingdoms = project.playedWorld?.kingdoms ?? [];
  const isFull = kingdomCount >= MAXIMUM_KINGDOM_COUNT;
  const applyChanges = (changes: Partial<ProjectDetails>): void =>
    void updateProjectDetails(project.id, () => changes);

  return (
    <StackScreen
      isWide
      title="Kingdoms"
      headerAccessory={
        <HeaderCount text={`${kingdomCount} of ${MAXIMUM_KINGDOM_COUNT}`} isAtLimit={isFull} />
      }
      footer={
        <ButtonRow>
          <Button
            label="Place for me"
            icon="auto-fix"
            variant="secondary"
            disabled={isFull}
            onPress={() => setIsPlacing(true)}
          />
          <Button
            label="Add"
            icon="plus"
            disabled={isFull}
            onPress={() => navigation.navigate('KingdomForm')}
          />
        </ButtonRow>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <SaveFailureBanners />
        <KingdomOverviewMap project={project} />
        {problems.map(({ id, message, fixLabel, fix }) => (
          <Banner
            key={id}
            tone="warning"
            text={message}
            action={{ label: fixLabel, onPress: () => applyChanges(fix) }}
          />
        ))}
        <SegmentedControl label="View" options={TABS} value={tab} onChange={setTab} />
        {tab === 'list' && kingdomCount > 0 && (
          <KingdomList
            diplomacy={project}
            onOpen={(kingdomId) => navigation.navigate('KingdomForm', { kingdomId })}
          />
        )}
        {tab === 'list' && gameKingdoms.length > 0 && <GameKingdomList kingdoms={gameKingdoms} />}
        {tab === 'list' && kingdomCount + gameKingdoms.length === 0 && (
          <KingdomPlaceholder
            title="No kingdoms yet"
            message="Each starts with a king, citizens and supplies. Add one, or have them placed for you."
          />
        )}
        {tab === 'relations' &&
          (kingdomCount > 1 ? (
            <RelationMatrix
              diplomacy={project}
              onChange={(relations) => applyChanges({ relations })}
            />
          ) : (
            <KingdomPlaceholder
              title="It takes two"
              message="Add at least two kingdoms, then make them allies or start a war."
            />
          ))}
      </ScrollView>
      {isPlacing && (
        <PlaceKingdomsSheet
          project={project}
          onPlace={(kingdoms) => applyChanges({ kingdoms })}
          onClose={() => setIsPlacing(false)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.lg,
  },
});
