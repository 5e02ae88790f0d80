export const articles = {
  title: 'Info',
  search: 'Search rules and signals',
  sections: {
    regulations: 'Regulations',
    rulesOfWay: 'Rules of way',
    signals: 'Signals',
    safety: 'Safety',
    emergency: 'Emergency',
  },
  showPosition: 'My position to read out',
  empty: {
    title: 'No article found',
    message: 'Try another word, or search all sections.',
    action: 'Show all articles',
  },
  removed: {
    title: 'This article is no longer available',
    message: 'An update has removed it. Go back to see the current ones.',
  },
  sources_one: 'Source',
  sources_other: 'Sources',
  compiledOn: 'Compiled by an AI model, as of {{date}}.',
  drawingsNote: 'The drawings are simplified and were not checked against the official annex.',
  disclaimer: 'This summary is not legal advice. The law and the signs on site apply.',
};
