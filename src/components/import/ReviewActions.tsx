import type { ReactElement } from 'react';
import { useImportStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStartProject } from '../../hooks/useStartProject';
import type { ImportedWorld } from '../../world/saveFormat/importWorld';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

export function ReviewActions({ world }: { world: ImportedWorld }): ReactElement {
  const { slots, adoptWorld, cancelStep } = useImportStore((state) => state);
  const startProject = useStartProject();
  const { isBusy, errorMessage, runAction } = useAsyncAction();
  return (
    <>
      {errorMessage !== undefined && (
        <Banner tone="danger" title="The world was not imported" text={errorMessage} />
      )}
      <ButtonRow>
        <Button
          label={slots.length > 0 ? 'Other worlds' : 'Cancel'}
          variant="secondary"
          disabled={isBusy}
          onPress={cancelStep}
        />
        <Button
          label="Import"
          isBusy={isBusy}
          onPress={() => runAction(async () => startProject(await adoptWorld(world)))}
        />
      </ButtonRow>
    </>
  );
}
