import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, ScrollView } from 'react-native';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { playHaptic } from '../../utils/haptics';
import type { ProjectSummary } from '../../world/project/worldProject';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { RetryBanner } from '../common/RetryBanner';
import { screenStyles } from '../common/screenStyles';
import { StackScreen } from '../common/StackScreen';
import { useInstallCheck } from '../install/useInstallCheck';
import { EarlierPublication } from './EarlierPublication';
import { PublishFields } from './PublishFields';
import { publishFormSchema, splitTags, type PublishFormValues } from './publishFormSchema';
import { UploadProgress } from './UploadProgress';
import { UploadSummary } from './UploadSummary';
import { findRefusedField, type Publication } from './usePublishWorld';

const LEAVE_QUESTIONS = {
  editing: {
    title: 'Leave without publishing?',
    message: 'The title and tags that you typed are not kept.',
  },
  uploading: {
    title: 'Leave while it uploads?',
    message: 'Publishing goes on while Terraquill is open, and a message tells you how it went.',
  },
};

interface PublishFormProps {
  summary: ProjectSummary;
  publication: Publication;
}

export function PublishForm({ summary, publication }: PublishFormProps): ReactElement {
  const check = useInstallCheck(summary.id);
  const { control, handleSubmit, setError, formState } = useForm<PublishFormValues>({
    resolver: zodResolver(publishFormSchema),
    defaultValues: { title: summary.name, tags: '', acceptsRules: false },
  });
  const { isPending, error } = publication;
  const hasTypedText = Boolean(formState.dirtyFields.title) || Boolean(formState.dirtyFields.tags);
  const { isAsking, cancelLeaving, leaveScreen } = useDiscardGuard(hasTypedText || isPending);

  function showFieldError(refusal: Error): void {
    const field = findRefusedField(refusal);
    if (field) {
      setError(field, { message: refusal.message });
    }
  }

  function publishWorld({ title, tags }: PublishFormValues): void {
    publication.mutate(
      { visibility: 'listed', title, tags: splitTags(tags).join(','), acceptsRules: 'true' },
      { onError: showFieldError },
    );
  }

  function submitForm(): void {
    // The keyboard would cover the error of the rules checkbox.
    Keyboard.dismiss();
    void handleSubmit(publishWorld, () => playHaptic('refusal'))();
  }

  const footer = (
    <>
      {!findRefusedField(error) && <RetryBanner error={error} onRetry={submitForm} />}
      {isPending && <UploadProgress exportProgress={publication.progress} />}
      <Button
        label="Publish"
        icon="earth"
        isBusy={isPending}
        disabled={!check.isPassed}
        onPress={submitForm}
      />
    </>
  );

  return (
    <StackScreen title="Publish" footer={footer}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={screenStyles.content}>
        <UploadSummary summary={summary} check={check} />
        {summary.publishedId && !isPending && <EarlierPublication worldId={summary.publishedId} />}
        <PublishFields control={control} />
      </ScrollView>
      {isAsking && (
        <Dialog
          {...LEAVE_QUESTIONS[isPending ? 'uploading' : 'editing']}
          confirmButton={{ label: 'Leave', variant: 'danger', onPress: leaveScreen }}
          onCancel={cancelLeaving}
        />
      )}
    </StackScreen>
  );
}
