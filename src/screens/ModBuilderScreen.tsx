import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../components/common/Banner';
import { StackScreen } from '../components/common/StackScreen';
import { ModForm } from '../components/mods/ModForm';
import { ModsStatus } from '../components/mods/ModsStatus';
import { useModsStore, useToastStore } from '../hooks/useAppContext';
import { useWorldMods } from '../hooks/useWorldMods';
import type { RootScreenProps } from '../navigation/routes';
import { MAXIMUM_CUSTOM_MOD_COUNT } from '../services/customModStorage';
import { sizes } from '../theme/tokens';
import { createUniqueModName, type ModDraft } from '../world/mods/customMods';
import { resolveMods, setModEnabled } from '../world/mods/modStack';

export function ModBuilderScreen({ route }: RootScreenProps<'ModBuilder'>): ReactElement {
  const { modId, isCopy } = route.params ?? {};
  const world = useWorldMods();
  const { status, customMods, addMod, updateMod, listProjectsUsingMod } = useModsStore(
    (state) => state,
  );
  const showToast = useToastStore((state) => state.showToast);
  // Fixed on entry, so that the form stays when its own save reaches the limit.
  const [isAtLimit] = useState(customMods.length >= MAXIMUM_CUSTOM_MOD_COUNT);
  const sourceMod = resolveMods(modId === undefined ? [] : [modId], customMods).at(0);
  const editedMod = isCopy ? undefined : sourceMod;
  const title = editedMod ? 'Edit mod' : 'New mod';

  if (status !== 'ready' || (isAtLimit && !editedMod)) {
    const limitText = `You have ${MAXIMUM_CUSTOM_MOD_COUNT} mods, the most that fit. Delete one first.`;
    return (
      <StackScreen title={title}>
        <View style={styles.message}>
          {isAtLimit ? <Banner tone="warning" text={limitText} /> : <ModsStatus />}
        </View>
      </StackScreen>
    );
  }

  async function handleSave(draft: ModDraft): Promise<void> {
    if (editedMod) {
      await updateMod(editedMod.id, draft);
      showToast({ tone: 'success', text: `${draft.name} is saved` });
    } else {
      const newModId = await addMod(draft);
      world?.updateDetails(({ modIds }) => ({ modIds: setModEnabled(modIds, newModId, true) }));
      showToast({ tone: 'success', text: `${draft.name} is saved and on in this world` });
    }
  }

  const otherMods = customMods.filter((mod) => mod !== editedMod);
  const worldCount = editedMod ? listProjectsUsingMod(editedMod.id).length : 0;
  return (
    <ModForm
      title={title}
      initialDraft={{
        name: sourceMod ? createUniqueModName(sourceMod.name, otherMods) : '',
        laws: sourceMod?.laws ?? {},
      }}
      otherMods={otherMods}
      notice={worldCount > 1 ? `Changes apply to all ${worldCount} worlds that use it.` : undefined}
      onSave={handleSave}
    />
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: sizes.screenMargin } });
