import type { ReactElement } from 'react';
import { PublishForm } from '../components/community/PublishForm';
import { UploadResult } from '../components/community/UploadResult';
import { usePublishWorld } from '../components/community/usePublishWorld';
import { useProjectsStore } from '../hooks/useAppContext';
import type { RootScreenProps } from '../navigation/routes';
import { findSummary } from '../store/projectsStore';

export function PublishScreen({ route }: RootScreenProps<'Publish'>): ReactElement | undefined {
  const { projectId } = route.params;
  const summary = useProjectsStore((state) => findSummary(state, projectId));
  const publication = usePublishWorld(projectId);
  if (publication.data) {
    return <UploadResult world={publication.data} />;
  }
  return summary && <PublishForm summary={summary} publication={publication} />;
}
