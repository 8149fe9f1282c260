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

/** Taps near the left edge of the form's map, where a generated world has ocean. */
export async function tapOcean({ page }: AppDriver) {
  await page.getByRole('img', { name: 'Capital map' }).tap({ position: { x: 8, y: 60 } });
}

export async function selectRelation(app: AppDriver, cellIndex: number, stateName: string) {
  await app
    .getButton(/ and .*, (Neutral|Allied|At war)$/)
    .nth(cellIndex)
    .tap();
  await app.selectOption(stateName);
}
