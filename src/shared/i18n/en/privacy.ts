export const privacy = {
  summary: {
    title: 'Your data stays on board',
    message: 'Seelotse has no account, collects no personal data and sends no crash reports.',
  },
  hosts: {
    title: 'Who the app contacts',
    content: {
      title: 'The Seelotse content host',
      description: 'For new zones, ports and timetables, and for the offline pack.',
    },
    gauges: {
      title: 'Federal Office for the Environment (BAFU)',
      description: 'For water levels and temperatures.',
    },
    google: {
      title: 'Google, while its map is shown',
      description:
        'Google sees which area you look at, and its own privacy terms apply. The built-in chart avoids Google.',
    },
    nothingElse:
      'Nothing else. No request of ours carries your position or an identifier. The three see your IP address, as every server does.',
  },
  builtInChart: { title: 'Use the built-in chart', description: 'No contact with Google' },
  local: {
    title: 'What stays on this device',
    position: {
      title: 'Your position',
      description:
        'Used for the map, the warnings and the anchor watch. In the background it is read only during a watch.',
    },
    records: {
      title: 'Points, settings and anchor watch',
      description:
        'They are left out of backups and device transfers. To take your points to a new phone, export them.',
    },
  },
  yourData: 'Your data',
  deleteAll: {
    title: 'Delete all my data',
    description: 'Points, settings and anchor watch',
    deleting: 'Deleting …',
    confirmTitle: 'Delete all your data?',
    confirmMessage:
      'Your points, your settings and the anchor watch are removed from this device. This cannot be undone.',
    watchWarning: 'An anchor watch is running. It will stop, and no alarm will wake you.',
    exportHint_one: 'You have {{count}} point. To keep it, export it first.',
    exportHint_other: 'You have {{count}} points. To keep them, export them first.',
    confirm: 'Delete everything',
    failedTitle: 'Not everything was deleted',
    failedMessage:
      'Some of your data is still on this device. Try again, or uninstall the app to remove it.',
  },
};
