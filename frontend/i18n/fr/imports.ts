import type * as english from '../en/imports';

export const imports: typeof english.imports = {
  title: 'Importer des élèves',
  subtitle: 'En {{className}}',
  introTitle: 'Toute la classe en une fois',
  introMessage:
    'Choisissez une liste Excel, OpenDocument ou CSV. Vous vérifierez chaque ligne avant d’importer.',
  columnsTitle: 'Colonnes (ordre libre)',
  examples: {
    last_name: 'Diallo',
    first_name: 'Fatou',
    gender: 'F ou M',
    birth_date: '23/04/2014',
    parent_phone: 'Facultatif',
  },
  chooseFile: 'Choisir un fichier',
  chooseAnotherFile: 'Choisir un autre fichier',
  shareTemplate: 'Partager un modèle vierge',
  templateFileName: 'liste-eleves.csv',
  change: 'Changer',
  uploading: 'Envoi… {{percentage}}',
  checking: 'Vérification des lignes…',
  rowCount_one: '{{count, number}} ligne',
  rowCount_other: '{{count, number}} lignes',
  sheetName: 'Feuille « {{name}} »',
  counts: { valid: 'Prêtes', invalid: 'À corriger', duplicate: 'Doublons' },
  sections: {
    invalid: 'Ces lignes seront ignorées',
    valid: 'Prêtes à importer',
    duplicate: 'Déjà dans l’école ou le fichier',
  },
  dateOrder: {
    label: 'Les dates peuvent se lire de deux façons',
    hint: 'Vérifiez une date de naissance ci-dessous et changez d’ordre si elle est fausse.',
    day_first: 'Jour d’abord',
    month_first: 'Mois d’abord',
  },
  noPhoneColumn:
    'Aucune colonne de téléphone trouvée. Vous pourrez ajouter les numéros des parents plus tard.',
  noRows: 'Ce fichier a les bonnes colonnes, mais aucun élève.',
  missingColumns: 'Colonnes introuvables : {{columns}}. Nommez-les sur la première ligne.',
  submit_one: 'Importer {{count, number}} élève',
  submit_other: 'Importer {{count, number}} élèves',
  done_one: '{{count, number}} élève importé',
  done_other: '{{count, number}} élèves importés',
  rowErrors: {
    value_missing: 'La case « {{field}} » est vide.',
    name_too_long: 'La case « {{field}} » dépasse 60 caractères.',
    name_invalid: '« {{value}} » n’est pas un nom.',
    gender_invalid: 'Sexe « {{value}} » : indiquez F ou M.',
    gender_ambiguous: '« {{value}} » est ambigu (garçon ou girl) : indiquez F ou M.',
    date_invalid: '« {{value}} » n’est pas une date valide.',
    age_out_of_range: 'Naissance « {{value}} » : l’élève doit avoir entre 9 et 25 ans.',
    phone_invalid: '« {{value}} » n’est pas un numéro valide.',
  },
};

export const importsErrors: typeof english.importsErrors = {
  columns_missing: 'Il manque des colonnes dans ce fichier.',
  csv_malformed: 'La ligne {{line_number}} est illisible. Vérifiez ses guillemets.',
  file_too_large: 'Ce fichier dépasse 2 Mo. Enregistrez seulement la liste de la classe, en CSV.',
  file_unreadable: 'Ce fichier est illisible. Enregistrez-le en .xlsx ou CSV, sans mot de passe.',
  too_many_rows: 'Ce fichier dépasse {{max_row_count}} lignes. Faites un fichier par classe.',
  workbook_too_large:
    'Ce classeur est trop complexe pour être lu. Enregistrez seulement la liste de la classe, en CSV.',
};
