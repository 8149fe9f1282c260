import { useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { Dialog } from '../components/common/Dialog';
import { DiscardDialog } from '../components/common/DiscardDialog';
import { IconButton } from '../components/common/IconButton';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { StackScreen } from '../components/common/StackScreen';
import { TextField } from '../components/common/TextField';
import { BannerField } from '../components/kingdoms/BannerField';
import { CapitalPicker } from '../components/kingdoms/CapitalPicker';
import { RACE_NAMES } from '../components/kingdoms/kingdomLabels';
import { useKingdomForm } from '../components/kingdoms/useKingdomForm';
import { useProjectGrid } from '../components/kingdoms/useProjectGrid';
import { useEditorStore, useServices } from '../hooks/useAppContext';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import type { RootScreenProps } from '../navigation/routes';
import { sizes, spacing } from '../theme/tokens';
import { playHaptic } from '../utils/haptics';
import { decodeBanner } from '../world/kingdoms/banner';
import { RACE_IDS } from '../world/kingdoms/kingdom';
import { upsertKingdom, type KingdomDetails } from '../world/kingdoms/kingdomForm';
import { excludeKingdom } from '../world/kingdoms/kingdomWorld';
import { removeKingdom } from '../world/kingdoms/relations';
import type { WorldProject } from '../world/project/worldProject';

const RACE_OPTIONS = RACE_IDS.map((race) => ({ value: race, label: RACE_NAMES[race] }));

export function KingdomFormScreen({ route }: RootScreenProps<'KingdomForm'>): ReactElement | null {
  const project = useEditorStore((state) => state.session?.project);
  const { generateId } = useServices();
  // One id for the life of the form, so that a second tap on Save adds no second kingdom.
  const [kingdomId] = useState(() => route.params?.kingdomId ?? generateId());
  return project ? <KingdomForm project={project} kingdomId={kingdomId} /> : null;
}

function KingdomForm({
  project,
  kingdomId,
}: {
  project: WorldProject;
  kingdomId: string;
}): ReactElement {
  const updateProjectDetails = useEditorStore((state) => state.updateProjectDetails);
  const [savedKingdom] = useState(() => project.kingdoms.find(({ id }) => id === kingdomId));
  const [isDeleting, setIsDeleting] = useState(false);
  const grid = useProjectGrid(project);
  const world = excludeKingdom(project, kingdomId);
  const { form, suggestName, selectRace } = useKingdomForm(world, savedKingdom);
  const { control } = form;
  const [name, race, bannerId] = useWatch({ control, name: ['name', 'race', 'bannerId'] });
  const discardGuard = useDiscardGuard(form.formState.isDirty);

  function saveKingdom(details: KingdomDetails): void {
    void updateProjectDetails(project.id, ({ kingdoms }) => ({
      kingdoms: upsertKingdom(kingdoms, { id: kingdomId, ...details }),
    }));
    playHaptic('success');
    discardGuard.leaveScreen();
  }

  function handleSave(): void {
    Keyboard.dismiss();
    void form.handleSubmit(saveKingdom, () => playHaptic('refusal'))();
  }

  function deleteKingdom(): void {
    setIsDeleting(false);
    void updateProjectDetails(project.id, (current) => removeKingdom(current, kingdomId));
    discardGuard.leaveScreen();
  }

  return (
    <StackScreen
      isWide
      title={savedKingdom ? 'Edit kingdom' : 'New kingdom'}
      headerAccessory={
        savedKingdom && (
          <IconButton
            label="Delete kingdom"
            icon="trash-can-outline"
            color="danger"
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      footer={<Button label="Save" icon="check" onPress={handleSave} />}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.fieldArea}
        contentContainerStyle={styles.fields}
      >
        <View style={styles.identityRow}>
          <BannerField
            kingdomName={name}
            bannerId={bannerId}
            onChange={(value) => form.setValue('bannerId', value, { shouldDirty: true })}
          />
          <View style={styles.nameField}>
            <Controller
              control={control}
              name="name"
              render={({ field, fieldState }) => (
                <TextField
                  label="Name"
                  value={field.value}
                  onChangeText={field.onChange}
                  errorMessage={fieldState.error?.message}
                  autoCapitalize="words"
                  autoCorrect={false}
                  returnKeyType="done"
                  trailingControl={
                    <IconButton
                      label="Suggest a name"
                      icon="dice-5-outline"
                      color="accent"
                      onPress={suggestName}
                    />
                  }
                />
              )}
            />
          </View>
        </View>
        <SegmentedControl label="Race" options={RACE_OPTIONS} value={race} onChange={selectRace} />
      </ScrollView>
      <View style={styles.capitalArea}>
        <Controller
          control={control}
          name="capital"
          render={({ field, fieldState }) => (
            <CapitalPicker
              grid={grid}
              world={world}
              design={decodeBanner(bannerId)}
              capital={field.value}
              errorMessage={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </View>
      <DiscardDialog
        guard={discardGuard}
        message="What you entered for this kingdom is not saved yet."
      />
      {isDeleting && savedKingdom && (
        <Dialog
          title="Delete kingdom?"
          message={`“${savedKingdom.name}” will be removed, together with its alliances and wars.`}
          confirmButton={{ label: 'Delete', variant: 'danger', onPress: deleteKingdom }}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fieldArea: { flexGrow: 0 },
  fields: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
  identityRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  nameField: { flex: 1 },
  // It takes the height that the fields leave, and gives way to the keyboard.
  capitalArea: {
    flex: 1,
    overflow: 'hidden',
    gap: spacing.sm,
    marginHorizontal: sizes.screenMargin,
    marginVertical: spacing.sm,
  },
});
