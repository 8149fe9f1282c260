import { useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/useAppContext';
import { formatCount } from '../../utils/formatting';
import { playHaptic } from '../../utils/haptics';
import { MAXIMUM_KINGDOM_COUNT, RACE_IDS, type Kingdom } from '../../world/kingdoms/kingdom';
import { addKingdoms, KingdomPlacementError } from '../../world/kingdoms/placeKingdoms';
import type { WorldProject } from '../../world/project/worldProject';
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

export function PlaceKingdomsSheet({
  project,
  onPlace,
  onClose,
}: PlaceKingdomsSheetProps): ReactElement {
  const { generateId } = useServices();
  const maximumCount = MAXIMUM_KINGDOM_COUNT - project.kingdoms.length;
  const [count, setCount] = useState(Math.min(RACE_IDS.length, maximumCount));
  const [errorMessage, setErrorMessage] = useState<string>();

  function handlePlace(): void {
    try {
      onPlace(addKingdoms(project, count, generateId).kingdoms);
      playHaptic('success');
      onClose();
    } catch (error) {
      if (!(error instanceof KingdomPlacementError)) {
        throw error;
      }
      playHaptic('refusal');
      setErrorMessage(error.message);
      setCount(Math.max(error.availableCount, 1));
    }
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
      <Button label={`Place ${formatCount(count, 'kingdom')}`} onPress={handlePlace} />
    </Sheet>
  );
}
