import type { AppDriver } from './appDriver';

export async function openKingdoms(app: AppDriver) {
  await app.createWorld('river42');
  await app.tapButton('Kingdoms');
}

export async function placeKingdoms(app: AppDriver, count: number) {
  await app.tapButton('Place for me');
  await app.selectOption(`${count} kingdoms`);
  await app.tapButton(`Place ${count} kingdoms`);
}

/** Taps the top edge of the form's map, where a generated world has ocean. */
export async function tapOcean({ page }: AppDriver) {
  const map = page.getByRole('img', { name: 'Capital map' });
  const { width = 0, height = 0 } = (await map.boundingBox()) ?? {};
  const mapTop = Math.max(0, (height - width) / 2);
  await map.tap({ position: { x: width / 2, y: mapTop + 4 } });
}

export async function selectRelation(app: AppDriver, cellIndex: number, stateName: string) {
  await app
    .getButton(/ and .*, (Neutral|Allied|At war)$/)
    .nth(cellIndex)
    .tap();
  await app.selectOption(stateName);
}
