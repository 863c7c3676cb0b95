from nipo.rules.enums import Language

PAGE_TEXTS = {
    Language.FRENCH: {
        "title": "Votre école vous invite sur Nipo",
        "open": "Ouvrir dans Nipo",
        "download": "Télécharger Nipo",
        "download_hint": "Pas encore l’application\u00a0? Installez-la, puis revenez ici.",
        "no_download_hint": "Pas encore l’application\u00a0? Demandez-la à votre école.",
        "manual_hint": "Vous pouvez aussi saisir l’adresse et le code dans l’application.",
        "no_script_hint": "Le code se trouve à la fin du lien.",
    },
    Language.ENGLISH: {
        "title": "Your school invites you to Nipo",
        "open": "Open in Nipo",
        "download": "Download Nipo",
        "download_hint": "No app yet? Install it, then come back here.",
        "no_download_hint": "No app yet? Ask your school for it.",
        "manual_hint": "You can also type the address and the code in the app.",
        "no_script_hint": "The code is at the end of the link.",
    },
}
