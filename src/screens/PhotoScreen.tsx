import type { ReactElement } from 'react';
import { PhotoWorkspace } from '../components/photo/PhotoWorkspace';
import { useStartProject } from '../hooks/useStartProject';
import { createPhotoDraft } from '../world/photo/mapPhoto';

const INTRODUCTION = {
  title: 'Picture to land',
  message:
    'Turn a photo, flag, logo, map or pixel art into a world. The picture never leaves your phone.',
};

export function PhotoScreen(): ReactElement {
  const startProject = useStartProject();
  return (
    <PhotoWorkspace
      title="Photo"
      introduction={INTRODUCTION}
      confirmLabel="Create"
      failureTitle="The world was not created"
      onConfirm={(grid) => startProject(createPhotoDraft(grid))}
    />
  );
}
