import type { Page } from '@playwright/test';
import type { GameDirectoryFault } from '../../dev/browser/browserGameDirectoryAccess';

export async function setGameDirectoryFault(page: Page, fault: GameDirectoryFault) {
  await page.evaluate((value) => sessionStorage.setItem('gameDirectoryFault', value), fault);
}
