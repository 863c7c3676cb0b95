import type * as english from '../../en/reports/printing';

export const printing: typeof english.printing = {
  open: 'Imprimer ou partager',
  print: 'Imprimer',
  printHint: 'Sur papier A4',
  sharePdf: 'Partager le PDF',
  sharePdfHint: 'Par message, e-mail ou fichier',
  csv: {
    pupil: {
      label: 'Exporter les totaux (CSV)',
      hint: 'Pour Excel, une ligne par élève',
      fileName: 'Totaux des présences',
    },
    record: {
      label: 'Exporter tous les appels (CSV)',
      hint: 'Une ligne par élève et par cours : fichier volumineux',
      fileName: 'Détail des présences',
    },
    progress: 'Téléchargement… {{size}} Mo',
  },
  dataTime: 'Données du {{date}} à {{time}}',
  pageNumber: 'Page {{page}} sur {{total}}',
  dashboard: {
    title: 'Tableau de bord',
    rollsTaken: 'Appels faits',
    omitTables: 'Continuer sans les tableaux',
    summaryOnly: 'Résumé, sans les tableaux',
    absentPupils: 'Élèves absents',
  },
  comparison: {
    title: 'Comparaison des écoles',
    school: 'École',
    pupils: 'Élèves',
    note: '◆ Écart marqué. L’écart est le taux des filles moins celui des garçons. Les taux et les appels portent sur la période ; les effectifs et les risques sont les plus récents.',
  },
  timetable: { continued: 'suite' },
  registers: {
    title: 'Imprimer un registre',
    hint: 'Mensuel ou vierge, et export CSV',
    monthlyTab: 'Mensuel',
    blankTab: 'Vierge',
    monthlyTitle: 'Registre d’appel',
    blankTitle: 'Feuille d’appel',
    blankHint: 'La liste de la classe avec des cases vides, pour un jour sans téléphone.',
    blankNote:
      'Notez A pour une absence et R pour un retard ; laissez la case vide pour une présence. Saisissez ces appels dans Nipo dès que possible.',
    number: 'N°',
    pupil: 'Élève',
    gender: 'Sexe',
    date: 'Date',
    time: 'Heure',
    subject: 'Matière',
    initials: 'Visa de l’enseignant',
    absences: 'Abs.',
    excused: 'Just.',
    lateArrivals: 'Ret.',
    rate: 'Taux',
    classRate: 'Présence {{rate}}',
    leftSchool: 'A quitté l’école le {{date}}',
    leftClass: 'A changé de classe le {{date}}',
    totalsNote:
      'Case vide : pas d’appel pour cet élève. Les totaux comptent des cours, absences justifiées comprises.',
    marks: {
      present: '•',
      late: 'R',
      partly_absent: '½',
      absent: 'A',
      partly_excused: '½J',
      excused: 'J',
      left: '×',
    },
    legend: {
      present: 'Présence',
      late: 'Retard',
      partly_absent: 'Absence une partie de la journée',
      absent: 'Absence toute la journée',
      partly_excused: 'Absence partielle justifiée',
      excused: 'Journée justifiée',
      left: 'A quitté la classe',
    },
  },
};

export const printingErrors: typeof english.printingErrors = {
  download_failed:
    'Le fichier n’a pas été téléchargé. Vérifiez la connexion et l’espace libre du téléphone.',
};
