import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { Section } from '../components/common/Section';
import { StackScreen } from '../components/common/StackScreen';
import { InstallSummaryCard } from '../components/install/InstallSummaryCard';
import { PcInstallSheet } from '../components/install/PcInstallSheet';
import { PcSaveDirectories } from '../components/install/PcSaveDirectories';
import { SlotPicker } from '../components/install/SlotPicker';
import { StepList } from '../components/install/StepList';
import { ZipFailureBanner } from '../components/install/ZipFailureBanner';
import { useInstallStore, useProjectsStore, useServices } from '../hooks/useAppContext';
import type { RootScreenProps } from '../navigation/routes';
import { findSummary } from '../store/projectsStore';
import { sizes, spacing } from '../theme/tokens';
import { playHaptic } from '../utils/haptics';
import { getInstallSteps } from '../world/saveFormat/installSteps';
import { formatZipFileName } from '../world/saveFormat/slots';

const INTRODUCTIONS = {
  android: 'Install saves a zip to Downloads, then shows you how to copy it into the game.',
  ios: 'Send the zip to a computer that has WorldBox. The steps appear here afterwards.',
};

export function InstallScreen({ route }: RootScreenProps<'Install'>): ReactElement {
  const { projectId } = route.params;
  const { os } = useServices().platformInfo;
  const summary = useProjectsStore((state) => findSummary(state, projectId));
  const { slot, progress, delivery, failure, selectSlot, deliverZip, resetInstall } =
    useInstallStore((state) => state);
  const [isPcSheetVisible, setIsPcSheetVisible] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => resetInstall, [resetInstall]);

  useEffect(() => {
    if (failure ?? delivery) {
      playHaptic(failure ? 'refusal' : 'success');
    }
  }, [delivery, failure]);

  const shareZip = (): void => void deliverZip(projectId, 'share-sheet');
  const saveZip = (): void => void deliverZip(projectId, 'downloads');
  const isSaveNext = os === 'android' && delivery?.destination !== 'downloads';

  const footer = (
    <>
      {failure && <ZipFailureBanner failure={failure} onShare={shareZip} />}
      <View style={styles.buttons}>
        <Button
          label="On a PC"
          variant="secondary"
          icon="monitor"
          onPress={() => setIsPcSheetVisible(true)}
          style={styles.button}
        />
        <Button
          label={isSaveNext ? 'Install' : 'Share'}
          icon={isSaveNext ? 'tray-arrow-down' : 'share-variant-outline'}
          isBusy={progress !== undefined}
          onPress={isSaveNext ? saveZip : shareZip}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <StackScreen title="Install" footer={footer}>
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        {summary && <InstallSummaryCard summary={summary} slot={slot} progress={progress} />}
        <Section title="Save slot">
          <SlotPicker selectedSlot={slot} onSelect={selectSlot} />
        </Section>
        {delivery && !isSaveNext ? (
          <Section
            title="Copy it into the game"
            onLayout={({ nativeEvent }) =>
              scrollViewRef.current?.scrollTo({
                y: nativeEvent.layout.y,
                animated: !isMotionReduced,
              })
            }
          >
            {delivery.destination === 'downloads' && (
              <Banner tone="success" text={`${delivery.fileName} is in Downloads`} />
            )}
            <StepList steps={getInstallSteps(os, slot, delivery.fileName)} />
          </Section>
        ) : (
          <Banner tone="info" text={INTRODUCTIONS[os]} />
        )}
        {delivery && os === 'ios' && <PcSaveDirectories />}
      </ScrollView>
      <PcInstallSheet
        slot={slot}
        zipFileName={delivery?.fileName ?? formatZipFileName(summary?.name ?? '', slot)}
        isVisible={isPcSheetVisible}
        onClose={() => setIsPcSheetVisible(false)}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
