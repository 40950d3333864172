import { pickDate, press, typeText } from './renderApp';

/** Fills the required fields of the open citation editor. Without `receivedOn` the default stays. */
export async function fillCitation({
  issuedOn = '2025-06-26',
  receivedOn = '2025-06-30' as string | null,
} = {}) {
  await typeText('Site', 'Harbor St reroof');
  await pickDate('Issue date', issuedOn);
  if (receivedOn !== null) await pickDate('Received date', receivedOn);
  await typeText('Standard section', '1926.501(b)(13)');
  await press('Serious');
  await typeText('Proposed penalty', '$6,620');
}
