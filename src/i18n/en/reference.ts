export const reference = {
  search: {
    label: 'Search the reference',
    placeholder: 'Search a section, topic or state',
    resultCount_one: '{{count}} result',
    resultCount_other: '{{count}} results',
    showAll: 'Show all {{count}} results',
    noResultsHint: 'Try a section number like 1926.501, a topic like ladders, or a state.',
    unlistedSectionHint:
      "The library covers commonly cited sections, and {{section}} isn't one of them. You can still log it on a citation.",
  },
  categories: {
    standards: { title: 'Standards', subtitle: 'Sections by number and topic' },
    classifications: { title: 'Classifications', subtitle: 'What each type means' },
    procedure: { title: 'Contest procedure', subtitle: 'From notice to decision' },
    'state-plans': { title: 'State plans', subtitle: 'Where the rules differ' },
    alternatives: { title: 'Free alternatives', subtitle: 'Where to get help' },
  },
  standardFilters: { all: 'All', mostCited: 'Most cited' },
  standardGroups: {
    generalIndustry: 'General industry',
    construction: 'Construction',
    recordkeeping: 'Injury records',
    shipyards: 'Shipyards',
    agriculture: 'Agriculture',
    allIndustries: 'All industries',
  },
  sections: {
    mostCited: 'Most cited by federal OSHA',
    sitePlans: 'For your sites',
    private_and_public: 'Private and public employers',
    public_only: 'Public employers only',
  },
  sitePlans: {
    siteCount: '{{count}} sites',
    none: 'None of your sites is in a state with its own plan. If a site has no state yet, you can add it in Settings.',
    noSites: "Add a citation with its site's state, and that state's plan will show here.",
    browse: 'See all state plans',
  },
  article: {
    generalDutySection: 'Section {{section}}',
    cfrSection: '29 CFR {{section}}',
    keyFacts: 'Key facts',
    coverage: 'What it covers',
    officialText: 'Read the official text',
    related: 'Related',
    source: 'Source: {{source}}',
    asOf: 'As of {{date}}',
    disclaimerTitle: 'General information, not legal advice',
    disclaimer:
      "It doesn't judge your citation or predict an outcome. Rules change, so check with the agency or a licensed attorney. CiteClock has no tie to any agency.",
  },
} as const;
