export const en = {
  welcome: {
    skip: 'Skip',
    next: 'Next',
    start: 'Get started',
    slides: {
      plan: {
        title: 'Plan the season',
        text: 'Enter your matches, give each day a role and put the dates in your calendar. Your RO points add up by themselves.',
      },
      work: {
        title: 'Work the match',
        text: 'Find the rule while the competitor waits. Keep team, notes and costs in one place, even with no signal.',
      },
      private: {
        title: 'It all stays on your phone',
        text: 'No account, no tracking, no adverts. RangeClear goes online only when you tap to fetch something.',
      },
    },
  },
  about: {
    version: 'Version {{version}}',
    independent:
      'RangeClear is not a federation’s app. Your federation’s rulebook and records are what count.',
    privacy: 'Your privacy',
    libraries: 'Libraries and their licences',
    promises: {
      local: 'What you enter stays on this phone, until you share a file or export to a calendar.',
      noTracking: 'There is no account, no tracking and no advertising.',
      onTap:
        'The app goes online only when you tap to fetch matches or rulebooks, from addresses that you entered.',
      backup:
        'Your data is left out of the phone’s cloud backup. Export a backup now and then, and before you change phones.',
    },
  },
}

export const de = {
  welcome: {
    skip: 'Überspringen',
    next: 'Weiter',
    start: 'Los geht’s',
    slides: {
      plan: {
        title: 'Plane die Saison',
        text: 'Trag deine Matches ein, gib jedem Tag eine Rolle und übernimm die Termine in den Kalender. Deine RO-Punkte zählen sich von selbst.',
      },
      work: {
        title: 'Im Einsatz am Stand',
        text: 'Finde die Regel, während der Schütze wartet. Team, Notizen und Kosten hast du an einem Ort, auch ohne Empfang.',
      },
      private: {
        title: 'Alles bleibt auf dem Handy',
        text: 'Kein Konto, kein Tracking, keine Werbung. RangeClear geht nur online, wenn du selbst etwas abrufst.',
      },
    },
  },
  about: {
    version: 'Version {{version}}',
    independent:
      'RangeClear ist keine App eines Verbands. Maßgeblich sind das Regelwerk und die Unterlagen deines Verbands.',
    privacy: 'Deine Privatsphäre',
    libraries: 'Bibliotheken und ihre Lizenzen',
    promises: {
      local:
        'Was du eingibst, bleibt auf diesem Handy, bis du eine Datei teilst oder in einen Kalender exportierst.',
      noTracking: 'Es gibt kein Konto, kein Tracking und keine Werbung.',
      onTap:
        'Die App geht nur online, wenn du Matches oder Regelwerke abrufst, von Adressen, die du eingetragen hast.',
      backup:
        'Deine Daten kommen nicht in die Cloud-Sicherung des Handys. Exportiere ab und zu eine Sicherung, auch vor einem Handywechsel.',
    },
  },
}
