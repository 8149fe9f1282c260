import { getPaintName } from '../../../src/world/editing/paint';
import type { ToolId } from '../../../src/world/editing/tools/toolTypes';
import { createTileGrid } from '../../../src/world/tileGrid';
import { createDraft, formatGrid, parseGrid } from '../../fakes/testWorlds';
import { getCellCenter, GRASS_PAINT } from '../editing/editorGestures';
import { createStoreHarness, type StoreHarness } from './storeHarness';

let app: StoreHarness;

async function openWorld(draft = createDraft('Third', parseGrid(['Gm...']))) {
  const projectId = await app.getProjectsState().addProject(draft);
  await app.getEditorState().openProject(projectId);
  return projectId;
}

function dragWithTool(tool: ToolId, firstX: number, lastX = firstX) {
  app.getToolState().selectTool(tool);
  app.getEditorState().beginGesture(getCellCenter(firstX, 0));
  app.getEditorState().moveGesture(getCellCenter(lastX, 0));
  app.getEditorState().finishEdit();
}

function readPreviewRow() {
  const mapEditor = app.getEditorState().session?.mapEditor;
  mapEditor?.updatePreview();
  return mapEditor && formatGrid(mapEditor.previewGrid)[0];
}

function stampAt(x: number) {
  dragWithTool('paste', x);
  app.getEditorState().applyShape();
  app.getEditorState().finishEdit();
}

beforeEach(async () => {
  app = await createStoreHarness();
});
afterEach(() => app.getEditorState().closeProject());

it('picks the biome of a cell and returns to the last drawing tool', async () => {
  await openWorld();
  app.getToolState().selectTool('fill');
  dragWithTool('picker', 0);
  expect(app.getToolState()).toMatchObject({ tool: 'fill', paint: GRASS_PAINT });
});

it('turns a stroke into a pick that leaves no mark', async () => {
  await openWorld();
  app.getEditorState().beginGesture(getCellCenter(1, 0));
  app.getEditorState().switchToPicker();
  app.getEditorState().finishEdit();
  expect([getPaintName(app.getToolState().paint), readPreviewRow()]).toEqual([
    'Mountains',
    'Gm...',
  ]);
});

it('lists the paints that were used, latest first and once each', async () => {
  await openWorld();
  const sandPaint = app.getToolState().paint;
  for (const paint of [sandPaint, GRASS_PAINT, sandPaint]) {
    app.getToolState().selectPaint(paint);
    app.paintCell(4);
  }
  expect(app.getToolState().recentPaints).toEqual([sandPaint, GRASS_PAINT]);
});

it('stamps a copy repeatedly, one undo step each', async () => {
  await openWorld();
  dragWithTool('copy', 0, 1);
  stampAt(2);
  stampAt(3);
  const stampedRow = readPreviewRow();
  app.getEditorState().discardShape();
  app.getEditorState().undo();
  expect([stampedRow, readPreviewRow()]).toEqual(['GmGGm', 'GmGm.']);
});

it('keeps the clipboard for another world', async () => {
  await openWorld();
  dragWithTool('copy', 0, 1);
  await app.getEditorState().openProject(app.firstId);
  expect(app.getToolState().clipboard).toEqual(parseGrid(['Gm']));
});

describe('a floating paste', () => {
  let projectId: string;
  beforeEach(async () => {
    projectId = await openWorld();
    dragWithTool('copy', 0, 1);
    dragWithTool('paste', 2);
  });

  it('is not saved when the editor closes', async () => {
    await app.getEditorState().updateProjectDetails(projectId, () => ({ modIds: [] }));
    await app.getEditorState().closeProject();
    expect(await app.readStoredRow(projectId)).toBe('Gm...');
  });

  it('follows a change of the settings', () => {
    app.getToolState().setOptions({ isLandOnly: true });
    expect(readPreviewRow()).toBe('Gm...');
  });

  it('ends when another tool is selected', () => {
    app.getToolState().selectTool('eraser');
    expect([app.getEditorState().floatingShape, readPreviewRow()]).toEqual([undefined, 'Gm...']);
  });

  it('returns to the brush on undo', () => {
    app.getEditorState().undo();
    expect(app.getToolState().tool).toBe('brush');
  });
});

describe('a floating polygon', () => {
  let projectId: string;
  beforeEach(async () => {
    projectId = await openWorld();
    [2, 3, 4].forEach((x) => dragWithTool('polygon', x));
  });

  it('is applied when another tool is selected', () => {
    app.getToolState().selectTool('picker');
    expect([app.getEditorState().floatingShape, readPreviewRow()]).toEqual([undefined, 'Gmsss']);
  });

  it('is saved when the editor closes', async () => {
    await app.getEditorState().closeProject();
    expect(await app.readStoredRow(projectId)).toBe('Gmsss');
  });
});

it('drops a paste whose tool was changed during its drag', async () => {
  await openWorld();
  dragWithTool('copy', 0, 1);
  app.getEditorState().beginGesture(getCellCenter(2, 0));
  app.getToolState().selectTool('brush');
  app.getEditorState().finishEdit();
  app.paintCell(4);
  expect(readPreviewRow()).toBe('Gm..s');
});

it('does not pick when a finger rests at the start of a line', async () => {
  await openWorld();
  app.getToolState().selectTool('line');
  app.getEditorState().beginGesture(getCellCenter(1, 0));
  expect(app.getEditorState().switchToPicker()).toBe(false);
});

it('saves a long fill that is still running when the editor closes', async () => {
  const projectId = await openWorld(createDraft('Large', createTileGrid(1024, 1024)));
  app.getToolState().selectTool('fill');
  app.getEditorState().beginGesture({ x: 0, y: 0 });
  app.getEditorState().endGesture();
  await app.getEditorState().closeProject();
  expect(new Set((await app.loadStoredProject(projectId)).tiles)).toEqual(
    new Set(parseGrid(['s']).tiles),
  );
});

describe('a resize', () => {
  const kingdom = {
    id: 'k',
    name: 'Ash',
    race: 'orc',
    bannerId: 0,
    capitalX: 1,
    capitalY: 0,
  } as const;
  let projectId: string;
  beforeEach(async () => {
    projectId = await openWorld({
      ...createDraft('Third', parseGrid(['Gm'])),
      kingdoms: [kingdom],
    });
    app.getEditorState().resizeMap({ x: -2, y: -1, width: 4, height: 2 });
  });

  it('is saved with the capitals on their cells', async () => {
    await app.getEditorState().saveNow();
    expect(await app.loadStoredProject(projectId)).toMatchObject({
      ...parseGrid(['....', '..Gm']),
      kingdoms: [{ capitalX: 3, capitalY: 1 }],
    });
  });

  it('keeps a later capital in the added area through undo and redo', async () => {
    const kingdoms = [{ ...kingdom, capitalX: 0, capitalY: 0 }];
    await app.getEditorState().updateProjectDetails(projectId, () => ({ kingdoms }));
    app.getEditorState().undo();
    await app.getEditorState().saveNow();
    await app.loadStoredProject(projectId);
    app.getEditorState().redo();
    expect(app.getEditorState().session?.project.kingdoms).toEqual(kingdoms);
  });

  it('is undone with the capitals', async () => {
    app.getEditorState().undo();
    await app.getEditorState().saveNow();
    expect(await app.loadStoredProject(projectId)).toMatchObject({
      ...parseGrid(['Gm']),
      kingdoms: [kingdom],
    });
  });
});

it('turns off replace mode for the next world', async () => {
  await openWorld();
  app.getToolState().setOptions({ replaceTarget: GRASS_PAINT });
  await app.getEditorState().openProject(app.firstId);
  app.paintCell(0);
  expect(readPreviewRow()).toBe('s..');
});
