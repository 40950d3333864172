import { SAMPLE_IDS } from '../../dev/sampleIds';
import { dragLeft } from '../support/drag';
import { tap } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const anchorUrl = `/correction/${SAMPLE_IDS.anchorAbatement}`;
const ladderUrl = `/correction/${SAMPLE_IDS.ladderAbatement}`;

export const states: ScreenState[] = [
  { name: 'abatement-list', url: '/abatement?scenario=sample' },
  { name: 'abatement-list-no-citations', url: '/abatement' },
  { name: 'abatement-list-empty', url: '/abatement?scenario=state' },
  { name: 'abatement-list-contested', url: '/abatement?scenario=contested' },
  { name: 'abatement-list-long', url: '/abatement?scenario=long' },
  { name: 'abatement-list-large', url: '/abatement?scenario=large' },
  {
    name: 'abatement-list-swiped',
    url: '/abatement?scenario=sample',
    prepare: (page) => dragLeft(page, page.getByRole('button', { name: /^Write hazard program/ })),
  },
  {
    name: 'abatement-list-marked-done',
    url: '/abatement?scenario=sample',
    async prepare(page) {
      await dragLeft(page, page.getByRole('button', { name: /^Write hazard program/ }));
      await tap(page, 'Mark done');
    },
  },
  { name: 'abatement-new', url: '/correction/new?scenario=sample' },
  { name: 'abatement-new-no-citations', url: '/correction/new' },
  {
    name: 'abatement-new-errors',
    url: '/correction/new?scenario=sample',
    prepare: (page) => tap(page, 'Save'),
  },
  {
    name: 'abatement-new-citation-picker',
    url: '/correction/new?scenario=sample',
    prepare: (page) => tap(page, /^Citation,/),
  },
  { name: 'abatement-edit', url: `${ladderUrl}?scenario=sample&entitlement=pro` },
  { name: 'abatement-edit-on-hold', url: `${anchorUrl}?scenario=contested` },
  {
    name: 'abatement-edit-certification-late',
    url: `${anchorUrl}?scenario=contested`,
    prepare: (page) => tap(page, 'On hold', 'switch'),
  },
  {
    name: 'abatement-edit-during-inspection',
    url: `${anchorUrl}?scenario=sample`,
    prepare: (page) => tap(page, 'Corrected during inspection', 'switch'),
  },
  { name: 'abatement-edit-long', url: `${anchorUrl}?scenario=long` },
  {
    name: 'abatement-edit-delete',
    url: `${anchorUrl}?scenario=sample`,
    prepare: (page) => tap(page, 'Delete abatement'),
  },
  { name: 'abatement-not-found', url: anchorUrl },
];
