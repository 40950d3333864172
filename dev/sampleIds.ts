function createSampleId(index: number): string {
  return `5a3b1e00-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** Fixed ids, so that tests and bookmarks can link to the records of the scenarios. */
export const SAMPLE_IDS = {
  harborSite: createSampleId(1),
  shopSite: createSampleId(2),
  plantSite: createSampleId(3),
  fallCitation: createSampleId(11),
  ladderCitation: createSampleId(12),
  hazardCitation: createSampleId(13),
  anchorAbatement: createSampleId(21),
  ladderAbatement: createSampleId(22),
  programAbatement: createSampleId(23),
  conferenceEvent: createSampleId(31),
};
