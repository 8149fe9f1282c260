import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useRef, type ReactElement } from 'react';
import { useController, useForm, type FieldErrors } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { sizes, spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/formatting';
import { playHaptic } from '../../utils/haptics';
import { createModDraftSchema, type ModDraft } from '../../world/mods/customMods';
import type { RuleMod } from '../../world/mods/ruleMod';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { DiscardDialog } from '../common/DiscardDialog';
import { HeaderCount } from '../common/HeaderCount';
import { StackScreen } from '../common/StackScreen';
import { TextField } from '../common/TextField';
import { SwitchBrowser } from './SwitchBrowser';

interface ModFormProps {
  title: string;
  initialDraft: ModDraft;
  /** The custom mods whose names are taken. */
  otherMods: readonly RuleMod[];
  notice?: string;
  /** The screen closes when this resolves, and keeps its input when it rejects. */
  onSave: (draft: ModDraft) => Promise<void>;
}

export function ModForm({
  title,
  initialDraft,
  otherMods,
  notice,
  onSave,
}: ModFormProps): ReactElement {
  const { control, formState, getValues, handleSubmit } = useForm({
    defaultValues: initialDraft,
    resolver: zodResolver(createModDraftSchema(otherMods)),
  });
  const name = useController({ control, name: 'name' });
  const laws = useController({ control, name: 'laws' });
  const { isBusy, errorMessage, runAction } = useAsyncAction();
  const discardGuard = useDiscardGuard(formState.isDirty);
  const scrollViewRef = useRef<ScrollView>(null);

  const changeLaws = laws.field.onChange;
  const handleSwitchChange = useCallback(
    (switchId: string, isOn: boolean | undefined) => {
      const otherEntries = Object.entries(getValues('laws')).filter(([id]) => id !== switchId);
      const otherLaws = Object.fromEntries(otherEntries);
      changeLaws(isOn === undefined ? otherLaws : { ...otherLaws, [switchId]: isOn });
    },
    [getValues, changeLaws],
  );

  function handleInvalid(errors: FieldErrors<ModDraft>): void {
    playHaptic('refusal');
    if (errors.name) {
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    }
  }

  function handleSave(): void {
    runAction(async () => {
      await handleSubmit((draft) => onSave(draft).then(discardGuard.leaveScreen), handleInvalid)();
    });
  }

  const lawsErrorMessage = laws.fieldState.error?.message;
  const footer = (
    <>
      {lawsErrorMessage !== undefined && <Banner tone="danger" text={lawsErrorMessage} />}
      {errorMessage !== undefined && (
        <Banner tone="danger" title="The mod was not saved" text={errorMessage} />
      )}
      <Button label="Save" icon="check" isBusy={isBusy} onPress={handleSave} />
    </>
  );
  const lawCount = <HeaderCount text={formatCount(Object.keys(laws.field.value).length, 'law')} />;

  return (
    <StackScreen title={title} headerAccessory={lawCount} footer={footer}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <TextField
          label="Name"
          value={name.field.value}
          onChangeText={name.field.onChange}
          errorMessage={name.fieldState.error?.message}
          autoCapitalize="words"
          returnKeyType="done"
        />
        {notice !== undefined && <Banner tone="info" text={notice} />}
        <AppText color="textSecondary">
          Pick On or Off for each law you want to change. “No change” leaves a law to the world and
          its other mods.
        </AppText>
        <SwitchBrowser laws={laws.field.value} onChange={handleSwitchChange} />
      </ScrollView>
      <DiscardDialog guard={discardGuard} message="Your changes to this mod are not saved yet." />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.lg },
});
