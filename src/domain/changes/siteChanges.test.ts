import {
  buildChangeContext,
  buildCitationRecord,
  buildRecords,
  buildSite,
  createTestId,
} from '../../../dev/builders';
import { type SiteFormValues, toSiteFormValues } from '../forms/siteForm';
import type { CitationRecord, Site } from '../model';
import { applyOperations } from '../records';
import { buildSiteDeletion, buildSiteSave } from './siteChanges';

const TEXAS_SITE = buildSite();
const MINNESOTA_SITE = buildSite({ stateCode: 'MN' });
const STATE_ITEM = buildCitationRecord({ issuingAuthority: 'MN', contestDeadlineOverride: '2025-07-25' });

function saveSite(site: Site, item: CitationRecord, changes: Partial<SiteFormValues>) {
  const records = buildRecords([item], { sites: [site] });
  const operations = buildSiteSave(
    records,
    site.id,
    { ...toSiteFormValues(site), ...changes },
    buildChangeContext(),
  );
  const citation = applyOperations(records, operations).citationRecords.get(item.citation.id)?.citation;
  return { operations, citation };
}

test('keeps the issuer and its override when the state is unchanged', () => {
  expect(saveSite(MINNESOTA_SITE, STATE_ITEM, { name: 'Duluth plant' }).citation).toBe(STATE_ITEM.citation);
});

test('recomputes the deadline under the chosen issuer', () => {
  const { citation } = saveSite(TEXAS_SITE, buildCitationRecord(), {
    stateCode: 'MN',
    issuingAuthority: 'MN',
  });

  expect(citation).toMatchObject({ issuingAuthority: 'MN', contestDeadline: '2025-07-20' });
});

test('clears the override when the issuer changes', () => {
  const { citation } = saveSite(MINNESOTA_SITE, STATE_ITEM, { stateCode: 'CA', issuingAuthority: 'CA' });

  expect(citation?.contestDeadlineOverride).toBeNull();
});

test('leaves the citations of other sites unchanged', () => {
  const item = buildCitationRecord({ siteId: createTestId() });

  expect(saveSite(TEXAS_SITE, item, { stateCode: 'MN', issuingAuthority: 'MN' }).citation).toBe(
    item.citation,
  );
});

test('writes the citations before the site', () => {
  const { operations } = saveSite(TEXAS_SITE, buildCitationRecord(), {
    stateCode: 'MN',
    issuingAuthority: 'MN',
  });

  expect(operations.map(({ type }) => type)).toEqual(['putCitation', 'putSites']);
});

test('refuses to delete a site that has citations', () => {
  expect(() => buildSiteDeletion(buildRecords([buildCitationRecord()]), TEXAS_SITE.id)).toThrow(
    'has 1 citations',
  );
});

test('clears the forum address when the state changes', () => {
  const site = buildSite({ stateCode: 'CA', forumAddress: '2520 Venture Oaks Way' });

  const { operations } = saveSite(site, buildCitationRecord(), {
    stateCode: 'UT',
    issuingAuthority: 'federal',
  });

  expect(operations).toMatchObject([{ type: 'putSites', sites: [{ forumAddress: '' }] }]);
});
