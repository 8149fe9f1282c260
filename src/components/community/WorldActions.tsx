import { useState, type ReactElement } from 'react';
import type { CommunityWorld } from '../../api/apiTypes';
import { useMe } from '../../hooks/useMe';
import { ActionRow } from '../common/ActionRow';
import { RowList } from '../common/RowList';
import { BlockDialog, WorldRemovalDialog } from './RemovalDialogs';
import { ReportSheet } from './ReportSheet';

const ACTIONS = {
  unpublish: { title: 'Unpublish world', icon: 'cloud-remove-outline' },
  report: { title: 'Report world', icon: 'flag-outline' },
  block: { title: 'Block creator', icon: 'account-cancel-outline' },
  hide: { title: 'Hide world', caption: 'Staff only', icon: 'eye-off-outline' },
} as const;

type Action = keyof typeof ACTIONS;

export function WorldActions({ world }: { world: CommunityWorld }): ReactElement {
  const isModerator = useMe().data?.isModerator ?? false;
  const [openAction, setOpenAction] = useState<Action>();
  const closeAction = (): void => setOpenAction(undefined);
  const actionsOfOthers: Action[] = isModerator ? ['report', 'block', 'hide'] : ['report', 'block'];
  const actions: Action[] = world.isMine ? ['unpublish'] : actionsOfOthers;

  return (
    <>
      <RowList>
        {actions.map((action) => (
          <ActionRow key={action} {...ACTIONS[action]} onPress={() => setOpenAction(action)} />
        ))}
      </RowList>
      {openAction === 'report' && (
        <ReportSheet subject="world" id={world.id} onClose={closeAction} />
      )}
      {openAction === 'block' && (
        <BlockDialog
          creatorId={world.creatorId}
          creatorName={world.creatorName}
          onClose={closeAction}
        />
      )}
      {(openAction === 'hide' || openAction === 'unpublish') && (
        <WorldRemovalDialog action={openAction} world={world} onClose={closeAction} />
      )}
    </>
  );
}
