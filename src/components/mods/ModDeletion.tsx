import { useState, type ReactElement } from 'react';
import { useModsStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatCount } from '../../utils/formatting';
import type { RuleMod } from '../../world/mods/ruleMod';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { RowList } from '../common/RowList';

interface ModDeletionProps {
  mod: RuleMod;
  onCancel: () => void;
  onDeleted: () => void;
}

/** The question before a delete, as a sheet's content: the list of worlds can be long. */
export function ModDeletion({ mod, onCancel, onDeleted }: ModDeletionProps): ReactElement {
  const deleteMod = useModsStore((state) => state.deleteMod);
  const listProjectsUsingMod = useModsStore((state) => state.listProjectsUsingMod);
  const [projects] = useState(() => listProjectsUsingMod(mod.id));
  const { isBusy, errorMessage, runAction } = useAsyncAction();
  const usage =
    projects.length === 0
      ? 'No world uses it.'
      : `It will also be taken off ${formatCount(projects.length, 'world')}:`;
  return (
    <>
      <AppText color="textSecondary">
        “{mod.name}” will be gone for good. {usage}
      </AppText>
      {projects.length > 0 && (
        <RowList>
          {projects.map(({ id, name }) => (
            <AppText key={id} variant="bodyStrong">
              {name}
            </AppText>
          ))}
        </RowList>
      )}
      {errorMessage !== undefined && (
        <Banner tone="danger" title="The mod was not deleted" text={errorMessage} />
      )}
      <ButtonRow>
        <Button label="Cancel" variant="secondary" disabled={isBusy} onPress={onCancel} />
        <Button
          label="Delete mod"
          variant="danger"
          isBusy={isBusy}
          onPress={() => runAction(() => deleteMod(mod.id).then(onDeleted))}
        />
      </ButtonRow>
    </>
  );
}
