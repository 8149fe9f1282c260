import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Banner } from '../components/common/Banner';
import { screenStyles } from '../components/common/screenStyles';
import { Section } from '../components/common/Section';
import { StackScreen } from '../components/common/StackScreen';
import { ShareOnlineButton } from '../components/community/ShareOnlineButton';
import { BackupsButton } from '../components/install/BackupsButton';
import { CopySteps } from '../components/install/CopySteps';
import { GameSlotNotices } from '../components/install/GameSlotNotices';
import { GrantSheet } from '../components/install/GrantSheet';
import { InstallButtons } from '../components/install/InstallButtons';
import { InstallChecklist } from '../components/install/InstallChecklist';
import { InstallNotice } from '../components/install/InstallNotice';
import { InstallSummaryCard } from '../components/install/InstallSummaryCard';
import { SlotPicker } from '../components/install/SlotPicker';
import { useInstallCheck } from '../components/install/useInstallCheck';
import { useInstallLifecycle } from '../components/install/useInstallLifecycle';
import { useInstallStore, useProjectsStore, useServices } from '../hooks/useAppContext';
import type { RootScreenProps } from '../navigation/routes';
import { findSummary } from '../store/projectsStore';
import { sizes, spacing } from '../theme/tokens';

const INTRODUCTIONS = {
  android: 'Install saves a zip to Downloads, then shows you how to copy it into the game.',
  ios: 'Send the zip to a computer that has WorldBox. The steps appear here afterwards.',
  direct: 'Install puts the world straight into the game. Close the game first.',
};

export function InstallScreen({ route }: RootScreenProps<'Install'>): ReactElement {
  const { projectId } = route.params;
  const { os } = useServices().platformInfo;
  const summary = useProjectsStore((state) => findSummary(state, projectId));
  const { slot, gameSlots, delivery, selectSlot, deliverZip } = useInstallStore((state) => state);
  const check = useInstallCheck(projectId);
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  useInstallLifecycle();

  function scrollToSteps({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
  }

  const footer = (
    <>
      <InstallNotice projectId={projectId} />
      <InstallButtons
        projectId={projectId}
        worldName={summary?.name ?? ''}
        isCheckPassed={check.isPassed}
      />
    </>
  );

  return (
    <StackScreen
      title="Install"
      headerAccessory={
        <>
          <BackupsButton />
          <ShareOnlineButton projectId={projectId} />
        </>
      }
      footer={footer}
    >
      {/* The card holds the confirmation, so it does not scroll. */}
      <View style={styles.summary}>
        {summary && <InstallSummaryCard summary={summary} check={check} />}
      </View>
      <ScrollView ref={scrollViewRef} contentContainerStyle={screenStyles.content}>
        <InstallChecklist check={check} />
        <GameSlotNotices />
        <Section title="Save slot">
          <SlotPicker selectedSlot={slot} gameSlots={gameSlots} onSelect={selectSlot} />
        </Section>
        {delivery && (os === 'ios' || delivery.destination === 'downloads') ? (
          <CopySteps slot={slot} zipFileName={delivery.fileName} onLayout={scrollToSteps} />
        ) : (
          <Banner tone="info" text={INTRODUCTIONS[gameSlots ? 'direct' : os]} />
        )}
      </ScrollView>
      <GrantSheet
        onSaveZip={check.isPassed ? () => void deliverZip(projectId, 'downloads') : undefined}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
