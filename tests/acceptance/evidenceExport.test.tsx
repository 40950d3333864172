import { createSamplePhotoUri } from '../../dev/samplePhotos';
import { buildCitationRecord, buildRecords, createTestId } from '../../dev/builders';
import { readHtmlText, readPageLines, sortByOccurrence } from '../support/documentText';
import { press, renderApp } from '../support/renderApp';

const FILE_NAME = 'Evidence Timeline - Harbor St reroof - 2025-07-09.pdf';

test('acceptance 7: the evidence PDF opens in the share sheet with every event, 3 images and the footer', async () => {
  const abatementId = createTestId();
  const item = buildCitationRecord(
    { objection: 'The crew was tied off.', objectionRecordedOn: '2025-07-01' },
    [
      { action: 'Retrain the crew', dueOn: '2025-08-04' },
      {
        id: abatementId,
        completedOn: '2025-07-03',
        proof: 'Invoice 4417',
        reinspection: 'passed',
        reinspectedOn: '2025-07-08',
      },
    ],
    [{}, { ownerType: 'abatement', ownerId: abatementId }, { ownerType: 'abatement', ownerId: abatementId }],
  );
  const { services } = await renderApp({
    url: `/citation/${item.citation.id}`,
    records: buildRecords([item]),
    isPro: true,
    configure: ({ files }) =>
      item.photos.forEach(({ fileName }, index) =>
        files.contents.set(`photos/${fileName}`, createSamplePhotoUri(index)),
      ),
  });

  await press(/^Evidence PDF/);
  await press('Share PDF');

  expect(services.sharing.sharedFiles).toEqual([
    { uri: `file:///exports/${FILE_NAME}`, title: 'Evidence Timeline' },
  ]);
  const html = await services.files.readText('exports', FILE_NAME);
  const expectedOrder = [
    'Citation issued',
    'Photo 1',
    'Citation received',
    'The crew was tied off.',
    'Correction completed',
    'Invoice 4417',
    'Photo 3',
    'Re-inspection passed',
    'Last day to contest',
    'Retrain the crew',
  ];
  expect(sortByOccurrence(readHtmlText(html), expectedOrder)).toEqual(expectedOrder);
  expect(html.match(/<image /g)).toHaveLength(3);
  for (const lines of readPageLines(html)) {
    expect(lines).toContain(
      'Self-prepared. Not legal advice. Has not been filed with any agency as of the date prepared.',
    );
  }
});
