export const anchor = {
  title: 'Anchor Guard',
  arm: 'Arm',
  disarm: 'Disarm',
  silence: 'Silence',
  waitingForGps: 'Waiting for GPS …',
  moveAnchor: 'Move anchor',
  testAlarm: 'Test alarm',
  radius: 'Radius',
  decrease: 'Decrease {{label}}',
  increase: 'Increase {{label}}',
  statuses: {
    off: 'Off',
    watching: 'Watching',
    limited: 'At risk',
    noGps: 'No GPS',
    silenced: 'Silenced',
    alarming: 'Alarm',
  },
  chip: 'Anchor: {{status}} · {{distance}} m',
  stats: {
    distance: 'Distance',
    lastDistance: 'Last distance',
    accuracy: 'GPS accuracy',
    fixAge: 'Last fix',
  },
  plot: {
    north: 'N',
    preview: 'Circle of {{radius}} m around the boat',
    description: 'The boat is {{distance}} m {{direction}} of the anchor. Radius {{radius}} m.',
  },
  hints: {
    intro: 'Arm where the anchor goes down, and leave the phone where reception is good.',
    waiting:
      'Arming needs a current position that is accurate to 50 m. Take the phone where it can see the sky.',
    smallRadius:
      'GPS is accurate to only ±{{accuracy}} m here, so false alarms are likely. Choose a larger radius, and leave the phone where reception is good.',
    locationOff: 'The guard needs your position, and location is off.',
  },
  noGps: {
    title: 'Anchor Guard has no position',
    message: 'Alarm in {{seconds}} s unless GPS returns. Put the phone where reception is good.',
  },
  moveOffer: {
    title: 'Is the anchor really here?',
    message: 'A circle around the boat gives false alarms when the boat swings.',
    decline: 'Yes, it is',
  },
  move: {
    hint: 'Drag the anchor to where it lies, or set its distance and bearing from the boat.',
    distance: 'Distance from the boat',
    bearing: 'Bearing',
    radiusGrows: 'The radius grows to {{radius}} m, so that the boat stays inside.',
    stillWatching: 'The watch goes on while you do this.',
    save: 'Set anchor here',
  },
  disarmQuestion: {
    title: 'End the anchor watch?',
    message: 'No alarm will sound if the anchor drags.',
    keep: 'Keep watching',
  },
  refusals: {
    locationOff: {
      title: 'Location is off',
      message: 'The guard cannot be armed without your position.',
      action: 'Turn on location',
    },
    noBackgroundAccess: {
      title: 'Allow location all the time',
      message:
        'The guard is not armed. To watch with the screen off, it needs location set to “Always” or “Allow all the time”. Your position never leaves this device.',
      action: 'Allow location',
    },
    noFix: {
      title: 'No current position',
      message: 'The guard is not armed. Take the phone where it can see the sky.',
      action: 'Try again',
    },
    trackingFailed: {
      title: 'The guard is not armed',
      message:
        'The phone refused to follow your position in the background. Keep Seelotse open and try again.',
      action: 'Try again',
    },
  },
  problems: {
    tracking: {
      title: 'No watch in the background',
      message: 'Keep Seelotse open with the screen on, or allow location all the time.',
    },
    notificationAccess: {
      title: 'Notifications are off',
      message: 'Without them, nothing warns you if the phone stops Seelotse.',
    },
    scheduling: {
      title: 'Notifications are failing',
      message: 'Nothing warns you if the phone stops Seelotse. Keep the app open.',
    },
    storage: {
      title: 'The watch is not saved',
      message: 'It will not resume correctly if Seelotse restarts. Free some storage space.',
    },
    sound: {
      title: 'The alarm sound is not playing properly',
      message: 'Seelotse keeps trying. End calls and close other audio apps.',
    },
    vibration: {
      title: 'Vibration is not working',
      message: 'Sound and notification do not depend on it.',
    },
    battery: {
      title: 'No low-battery warning',
      message: 'Keep the phone on a charger.',
    },
    cleanup: {
      title: 'The watch has not ended completely',
      message:
        'GPS or a notification may still be running, or the watch may return after a restart.',
    },
    unreadable: {
      title: 'The saved watch cannot be read',
      message: 'Your anchor is not being watched. Arm the guard again, or disarm it.',
    },
  },
  interruption: {
    title: 'Watch interrupted for about {{duration}}',
    message: 'Seelotse was not following the boat during that time. Check your position.',
    acknowledge: 'Got it',
  },
  battery: {
    title: 'Battery at {{percent}} % or less',
    message: 'Connect a charger. The anchor watch ends when the battery is empty.',
  },
  alarmTitles: { drag: 'Anchor dragging', gpsLost: 'GPS lost', test: 'Test alarm' },
  alert: {
    outside: 'The boat is {{distance}} m {{direction}} of the anchor.',
    backInside: 'The boat left the circle and is back inside.',
    noPosition: 'No usable position for {{duration}}. Check where the boat is.',
    gpsBack: 'GPS is back. Check where the boat is.',
    test: 'Sound, vibration and a notification',
    testQuestion: 'Would this wake you?',
    testAdvice: 'Put the phone where it will lie tonight, lock it, and listen from your berth.',
    stopTest: 'Stop test',
    countdown: 'Sounds again in {{seconds}} s',
    hide: 'Back to the app',
  },
  readiness: {
    title: 'Before you sleep',
    summaryFailed: 'To do: {{names}}',
    summary: 'Check that the alarm can reach you',
    statuses: { passed: 'In order', failed: 'To do', unknown: 'Check yourself' },
    unavailable: 'The phone’s settings could not be read or opened. Check them yourself.',
    limit:
      'If the phone stops Seelotse, a notification is the only alarm. An iPhone in silent mode does not sound it.',
    checks: {
      notifications: { name: 'Notifications', fix: 'Allow notifications, with sound.' },
      preciseLocation: { name: 'Precise location', fix: 'Allow the precise location.' },
      doNotDisturb: {
        name: 'Do Not Disturb',
        fix: 'Let Seelotse through Do Not Disturb and sleep mode.',
      },
      muteSwitch: { name: 'Mute switch', fix: 'Turn silent mode off and the ringer up.' },
      headphones: {
        name: 'Headphones',
        fix: 'Disconnect headphones and speakers, or the alarm plays there.',
      },
      exactAlarms: {
        name: 'Exact alarms',
        fix: 'Allow “Alarms & reminders”, or “GPS lost” can come late.',
      },
      batteryOptimization: {
        name: 'Battery optimisation',
        fix: 'Turn it off for Seelotse, or the phone may stop the watch.',
      },
      charger: { name: 'Charger', fix: 'Plug the phone in. GPS drains the battery.' },
    },
  },
  notifications: {
    alarmChannel: 'Anchor alarm',
    warningChannel: 'Anchor Guard warnings',
    tracking: { title: 'Anchor Guard is watching', body: 'Tap to open Seelotse.' },
    alarmBodies: {
      drag: 'The boat left the {{radius}} m circle. It is {{distance}} m from the anchor.',
      gpsLost: 'The Anchor Guard had no position for a minute. Check where the boat is.',
      test: 'This is how an anchor alarm reaches you.',
    },
    watchdogBody: 'The Anchor Guard has no position or was stopped. Open Seelotse now.',
    pauseEnd: { title: 'Anchor alarm', body: 'The pause is over. Check where the boat is.' },
  },
};
