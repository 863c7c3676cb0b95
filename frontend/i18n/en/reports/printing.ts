export const printing = {
  open: 'Print or share',
  print: 'Print',
  printHint: 'On A4 paper',
  sharePdf: 'Share PDF',
  sharePdfHint: 'By message or email, or to your files',
  csv: {
    pupil: {
      label: 'Export totals (CSV)',
      hint: 'For Excel, one row per pupil',
      fileName: 'Attendance totals',
    },
    record: {
      label: 'Export every roll (CSV)',
      hint: 'One row per pupil and lesson: a large file',
      fileName: 'Attendance records',
    },
    progress: 'Downloading… {{size}} MB',
  },
  dataTime: 'Data as of {{date}}, {{time}}',
  pageNumber: 'Page {{page}} of {{total}}',
  dashboard: {
    title: 'Dashboard',
    rollsTaken: 'Rolls taken',
    termGap: 'Gender gap this term',
    absentPupils: 'Pupils absent',
  },
  comparison: {
    title: 'School comparison',
    school: 'School',
    pupils: 'Pupils',
    note: '◆ Wide gap. The gap is the girls’ rate minus the boys’. Rates and rolls cover the period; pupil and risk counts are the latest.',
  },
  timetable: { continued: 'continued' },
  registers: {
    title: 'Print a register',
    hint: 'Monthly or blank, and CSV export',
    monthlyTab: 'Monthly',
    blankTab: 'Blank',
    monthlyTitle: 'Monthly register',
    blankTitle: 'Blank register',
    blankHint: 'The class list with empty boxes, for a day without a phone.',
    blankNote:
      'Mark A for absent and L for late; leave the box empty for present. Enter these rolls in Nipo as soon as you can.',
    number: 'No.',
    pupil: 'Pupil',
    gender: 'Sex',
    date: 'Date',
    time: 'Time',
    subject: 'Subject',
    initials: 'Teacher’s initials',
    absences: 'Abs.',
    excused: 'Exc.',
    lateArrivals: 'Late',
    rate: 'Rate',
    classRate: 'Attendance {{rate}}',
    totalsNote:
      'Empty box: no roll for this pupil. Totals count lessons; absences include excused ones.',
    marks: { present: '•', late: 'L', partly_absent: '½', absent: 'A', excused: 'E' },
    legend: {
      present: 'Present',
      late: 'Late',
      partly_absent: 'Absent part of the day',
      absent: 'Absent all day',
      excused: 'Excused',
    },
  },
};

export const printingErrors = {
  download_failed: 'The file did not download. Check your connection and the phone’s free space.',
};
