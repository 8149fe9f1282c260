import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ActionRow } from '../components/common/ActionRow';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { RetryBanner } from '../components/common/RetryBanner';
import { RowList } from '../components/common/RowList';
import { screenStyles } from '../components/common/screenStyles';
import { Section } from '../components/common/Section';
import { StackScreen } from '../components/common/StackScreen';
import { UploadProgress } from '../components/community/UploadProgress';
import { UploadResult } from '../components/community/UploadResult';
import { UploadSummary } from '../components/community/UploadSummary';
import { usePublishWorld } from '../components/community/usePublishWorld';
import { useInstallCheck } from '../components/install/useInstallCheck';
import { useProjectsStore } from '../hooks/useAppContext';
import type { RootScreenProps } from '../navigation/routes';
import { findSummary } from '../store/projectsStore';

export function ShareWorldScreen({
  navigation,
  route,
}: RootScreenProps<'ShareWorld'>): ReactElement {
  const { projectId } = route.params;
  const summary = useProjectsStore((state) => findSummary(state, projectId));
  const check = useInstallCheck(projectId);
  const publication = usePublishWorld(projectId);
  if (publication.data) {
    return <UploadResult world={publication.data} />;
  }

  const requestCode = (): void =>
    publication.mutate({ visibility: 'unlisted', title: summary?.name ?? '' });
  const footer = (
    <>
      <RetryBanner error={publication.error} onRetry={requestCode} />
      {publication.isPending && <UploadProgress exportProgress={publication.progress} />}
      <Button
        label="Get a code"
        icon="key-outline"
        isBusy={publication.isPending}
        disabled={!check.isPassed}
        onPress={requestCode}
      />
    </>
  );

  return (
    <StackScreen title="Share" footer={footer}>
      <ScrollView contentContainerStyle={screenStyles.content}>
        {summary && <UploadSummary summary={summary} check={check} />}
        <Section title="With friends">
          <AppText>
            Upload a copy of this world, under its name, and get a six-letter code and a link. It
            stays out of the Community lists, and you can take it down from your creator page.
          </AppText>
        </Section>
        <Section title="With everyone">
          <RowList>
            <ActionRow
              title="Publish to Community"
              caption="Anyone can find, like and download it"
              icon="earth"
              disabled={publication.isPending}
              onPress={() => navigation.replace('Publish', { projectId })}
            />
          </RowList>
        </Section>
      </ScrollView>
    </StackScreen>
  );
}
