import { getWritePage } from '../api/syncApi.js';
import { resendStoredWrites } from './resendWrites.js';

async function pullPages({ client, recordStore, getNow, onPagePulled }) {
  let page;
  do {
    page = await getWritePage(client, recordStore.getState().syncState.cursor);
    await recordStore.applyPulledPage(page, getNow());
    onPagePulled(page);
  } while (page.hasMore);
}

/** Stores every write after the cursor. */
export async function pullWrites(dependencies) {
  try {
    await pullPages(dependencies);
  } catch (error) {
    if (error.code !== 'cursor_invalid') throw error;
    await resendStoredWrites(dependencies);
    await pullPages(dependencies);
  }
}
