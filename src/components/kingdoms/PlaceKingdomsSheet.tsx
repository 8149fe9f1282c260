import { useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/useAppContext';
import { useTaskAction } from '../../hooks/useTaskAction';
import { formatCount } from '../../utils/formatting';
import { playHaptic } from '../../utils/haptics';
import { MAXIMUM_KINGDOM_COUNT, RACE_IDS, type Kingdom } from '../../world/kingdoms/kingdom';
import { KingdomPlacementError, placeKingdoms } from '../../world/kingdoms/placeKingdoms';
import type { WorldProject } from '../../world/project/worldProject';
import type { Task } from '../../world/task';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { OptionGrid } from './OptionGrid';

interface PlaceKingdomsSheetProps {
  project: WorldProject;
  onPlace: (kingdoms: Kingdom[]) => void;
  onClose: () => void;
}

function* catchPlacementError(task: Task<Kingdom[]>): Task<Kingdom[] | KingdomPlacementError> {
  try {
    return yield* task;
  } catch (error) {
    if (error instanceof KingdomPlacementError) {
      return error;
    }
    throw error;
  }
}

export function PlaceKingdomsSheet({
  project,
  onPlace,
  onClose,
}: PlaceKingdomsSheetProps): ReactElement {
  const { generateId } = useServices();
  const maximumCount = MAXIMUM_KINGDOM_COUNT - project.kingdoms.length;
  const [count, setCount] = useState(Math.min(RACE_IDS.length, maximumCount));
  const [refusalMessage, setRefusalMessage] = useState<string>();
  const action = useTaskAction();
  const errorMessage = action.errorMessage ?? refusalMessage;

  function handleResult(result: Kingdom[] | KingdomPlacementError): void {
    if (result instanceof KingdomPlacementError) {
      playHaptic('refusal');
      setRefusalMessage(result.message);
      setCount(Math.max(result.availableCount, 1));
    } else {
      onPlace(result);
      playHaptic('success');
      onClose();
    }
  }

  function handlePlace(): void {
    action.startTask(catchPlacementError(placeKingdoms(project, count, generateId)), handleResult);
  }

  return (
    <Sheet title="Place for me" isVisible onClose={onClose}>
      <AppText color="textSecondary">
        New kingdoms are spread fairly over good land, each with its own name and banner.
        {project.kingdoms.length > 0 && ' The ones you have stay where they are.'}
      </AppText>
      <OptionGrid
        title="How many"
        optionLabels={Array.from({ length: maximumCount }, (_, index) =>
          formatCount(index + 1, 'kingdom'),
        )}
        columnCount={6}
        selectedIndex={count - 1}
        onSelect={(index) => setCount(index + 1)}
        renderOption={(index) => (
          <AppText variant="number" color={index + 1 === count ? 'accent' : 'textSecondary'}>
            {index + 1}
          </AppText>
        )}
      />
      {errorMessage !== undefined && <Banner tone="danger" text={errorMessage} />}
      <Button
        label={`Place ${formatCount(count, 'kingdom')}`}
        isBusy={action.isBusy}
        onPress={handlePlace}
      />
    </Sheet>
  );
}
