import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditorStore } from '../../../hooks/useAppContext';
import { spacing } from '../../../theme/tokens';
import { playHaptic } from '../../../utils/haptics';
import { extractGrid } from '../../../world/editing/gridTransforms';
import { getResizeRectangle, listKingdomsOutside } from '../../../world/editing/resize';
import type { WorldProject } from '../../../world/project/worldProject';
import type { GridSize } from '../../../world/tileGrid';
import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Section } from '../../common/Section';
import { Sheet } from '../../common/Sheet';
import { MapPreview } from '../../map/MapPreview';
import { MapSizeFields } from '../../map/MapSizeFields';
import { AnchorPicker } from './AnchorPicker';

export function ResizeSheet({
  project,
  onClose,
}: {
  project: WorldProject;
  onClose: () => void;
}): ReactElement {
  const resizeMap = useEditorStore((state) => state.resizeMap);
  const [size, setSize] = useState<GridSize | undefined>(project);
  const [anchor, setAnchor] = useState({ x: 0.5, y: 0.5 });
  const rectangle = useMemo(
    () => getResizeRectangle(project, size ?? project, anchor),
    [project, size, anchor],
  );
  const resizedGrid = useMemo(() => extractGrid(project, rectangle), [project, rectangle]);
  const kingdomNames = listKingdomsOutside(project.kingdoms, rectangle).map(({ name }) => name);
  const isUnchanged = rectangle.width === project.width && rectangle.height === project.height;

  function handleResize(): void {
    resizeMap(rectangle);
    playHaptic('success');
    onClose();
  }

  return (
    <Sheet title="Resize" isVisible onClose={onClose}>
      <MapSizeFields initialSize={project} onChange={setSize} />
      <Section title="Anchor">
        <View style={styles.row}>
          <AnchorPicker anchor={anchor} onChange={setAnchor} />
          <Card style={styles.preview}>
            <MapPreview label="Resized map" grid={resizedGrid} />
          </Card>
        </View>
      </Section>
      <AppText variant="caption" color="textSecondary">
        The land keeps its scale and stays at the anchor. New space is ocean. You can undo this.
      </AppText>
      {kingdomNames.length > 0 && (
        <Banner
          tone="warning"
          text={`This would cut off the capital of ${kingdomNames.join(', ')}. Choose another size or anchor, or move the capital first.`}
        />
      )}
      <Button
        label="Resize"
        disabled={isUnchanged || kingdomNames.length > 0}
        onPress={handleResize}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  preview: { flex: 1 },
});
