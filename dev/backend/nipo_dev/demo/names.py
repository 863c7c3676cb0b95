"""Common West African names, for invented people."""

from nipo.rules.enums import Gender

# fmt: off
FIRST_NAMES = {
    Gender.FEMALE: (
        "Aïssatou", "Aminata", "Astou", "Awa", "Bineta", "Coumba", "Dieynaba", "Fatoumata",
        "Hawa", "Kadiatou", "Khady", "Maïmouna", "Marième", "Ndèye", "Noëlle", "Oumou",
        "Penda", "Ramatoulaye", "Seynabou", "Sokhna",
    ),
    Gender.MALE: (
        "Abdoulaye", "Alioune", "Amadou", "Babacar", "Boubacar", "Cheikh", "Daouda", "Demba",
        "Ibrahima", "Idrissa", "Lamine", "Malick", "Mamadou", "Modou", "Moussa", "Ousmane",
        "Pape", "Samba", "Sékou", "Souleymane",
    ),
}
LAST_NAMES = (
    "Ba", "Badji", "Barry", "Camara", "Cissé", "Coly", "Coulibaly", "Diagne", "Diallo", "Diatta",
    "Dieng", "Diop", "Diouf", "Fall", "Faye", "Gueye", "Kane", "Keïta", "Konaté", "Mbaye",
    "Mendy", "Ndiaye", "Ndour", "Niang", "Sagna", "Sall", "Sané", "Sarr", "Seck", "Sow", "Sy",
    "Thiam", "Touré", "Traoré", "Wade",
)
# fmt: on
