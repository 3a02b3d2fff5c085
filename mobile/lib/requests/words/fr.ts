import type { Vocabulary } from './meanings'

export const fr: Vocabulary = {
  words: {
    light: 'lumière lumières éclairage ampoule ampoules plafonnier',
    lamp: 'lampe lampes lampadaire',
    fan: 'ventilateur ventilateurs ventilo',
    tv: 'tv télé télévision téléviseur',
    speaker: 'enceinte enceintes haut-parleur haut-parleurs hifi sono',
    radio: 'radio',
    blind: 'volet volets store stores volet-roulant',
    curtain: 'rideau rideaux',
    thermostat: 'thermostat chauffage',
    heater: 'radiateur radiateurs',
    plug: 'prise prises interrupteur interrupteurs',
    bed: 'lit lits',
    kettle: 'bouilloire',
    airConditioner: 'clim climatisation climatiseur',
    barrier: 'porte portes portail serrure verrou déverrouille verrouille sirène',
    plural: `lumières éclairage ampoules lampes ventilateurs enceintes haut-parleurs volets stores
      rideaux radiateurs prises interrupteurs`,

    bedroom: 'chambre chambre-à-coucher',
    kitchen: 'cuisine',
    livingRoom: 'salon séjour',
    bathroom: 'salle-de-bain salle-de-bains sdb',
    hall: 'couloir entrée',
    office: 'bureau',
    diningRoom: 'salle-à-manger',
    garden: 'jardin',
    garage: 'garage',
    bedside: 'chevet table-de-nuit',
    ceiling: 'plafond',
    table: 'table',
    window: 'fenêtre fenêtres',
    left: 'gauche',
    right: 'droite droit',
    here: 'ici pièce intérieur dedans',
    all: 'tout toute tous toutes partout maison',

    brightness: `luminosité intensité lumineux lumineuse clair claire sombre noir tamise tamisez
      tamiser éclaircis assombris ne-vois-rien vois-rien éclaire`,
    speed: 'vitesse vite rapide lent lente lentement accélère ralentis',
    volume: `volume son audio bruit bruyant parle n-entends-pas n-entends-rien entends-pas
      entends-rien pas-assez-fort parlez`,
    temperature: 'température chaud chaude froid froide frais réchauffe chauffe refroidis',
    channel: 'chaîne chaînes canal station regarder',
    music: 'musique chanson morceau piste titre lecteur émission film vidéo',
    swing: 'oscille osciller oscillation rotation',

    start: `allume allumes allumez allumer rallume active activez activer démarre démarrez démarrer lance
      lancez lancer exécute éclaire en-marche en-route`,
    on: 'on allumée allumées marche',
    off: `off éteins éteint éteinte éteintes éteignez éteignes éteindre désactive désactivez désactiver coupe
      coupez couper fini`,
    maybeOff: '',
    open: 'ouvre ouvres ouvrez ouvrir ouvert ouverte ouverts',
    close: 'ferme fermes fermez fermer fermée',
    toggle: 'bascule basculer',
    play: 'play joue jouez jouer lecture reprends reprenez reprendre continue',
    pause: 'pause',
    stop: 'stop stoppe stoppez stopper arrêt arrête arrêtes arrêtez arrêter halte',
    mute: 'muet sourdine silence chut mute tais-toi taisez-vous',
    unmute: 'remets-le-son rétablis-le-son',
    next: 'suivant suivante prochain prochaine saute zappe',
    previous: 'précédent précédente',
    up: `monte montes montez monter remonte remontez remonter lève levez lever relève relevez relever
      soulève augmente augmentez augmenter hausse en-haut vers-le-haut plus-haut éclaircis accélère
      réchauffe chauffe redresse-moi redressez-moi me-redresser assieds-moi m-asseoir`,
    down: `baisse baisses baissez baisser abaisse abaissez descends descend descendez descendre diminue
      diminuez diminuer réduis réduisez réduire en-bas vers-le-bas plus-bas tamise tamisez tamiser
      assombris ralentis refroidis allonge-moi allongez-moi m-allonger couche-moi`,
    more: 'plus davantage encore',
    less: 'moins pas-si pas-aussi',
    high: 'haut haute fort forte lumineux lumineuse clair claire vite rapide chaud chaude bruyant trop',
    low: `bas basse tout-bas doux douce doucement faible sombre noir lent lente lentement froid
      froide frais ne-vois-rien vois-rien n-entends-pas n-entends-rien entends-pas entends-rien
      pas-assez-fort pas-assez-de`,
    too: `trop bruyant ne-vois-rien vois-rien n-entends-pas n-entends-rien entends-pas entends-rien
      pas-assez-fort pas-assez-de`,
    most: 'maximum max fond complètement entièrement',
    least: 'minimum min',
    half: 'moitié demi demie moyen moyenne',
    bit: 'peu petit-peu légèrement cran',
    lot: 'beaucoup',
    percent: 'pour-cent pourcent pourcents',
    degrees: 'degré degrés kelvin',
    set: `mets met mettez mettre remets règle réglez régler change changez changer passe fais faites
      bouge parle parlez parler`,
    want: `mets met mettez mettre remets veux voudrais aimerais veux-que voudrais-que ai-besoin
      besoin donne donnez regarder écouter voir faut`,
    press: 'appuie appuyez appuyer bouton flèche touche',
    ok: 'ok valide valider',
    back: 'retour arrière',
    menu: 'menu accueil',
    scene: 'scène script scénario routine mode ambiance',

    warm_white: 'blanc-chaud',
    white: 'blanc blanche blanches',
    cool_white: 'blanc-froid',
    red: 'rouge rouges',
    orange: 'orange marron',
    yellow: 'jaune jaunes',
    green: 'vert verte vertes',
    turquoise: 'turquoise cyan',
    blue: 'bleu bleue bleues',
    purple: 'violet violette mauve',
    pink: 'rose roses',

    head: `tête dossier dos buste head redresse-moi redressez-moi me-redresser assieds-moi m-asseoir
      allonge-moi allongez-moi m-allonger couche-moi`,
    feet: 'pied pieds jambe jambes genoux foot feet',
    end: 'bout extrémité partie côté',
    flat: 'plat horizontal',
    distress:
      'mal douleur aïe aide secours attends attendez attendre assez suffit peur coincé coincée',

    negation: 'no non ne n pas jamais rien aucun aucune ni sans sauf excepté évite',
    no: 'no non',
    later: `tard plus-tard après avant quand lorsque si dès-que bientôt tout-à-l-heure tantôt moment
      instant semaine`,
    doubt: `peut-être ou laisse laissez laisser garde pas-si pas-aussi fois bien était aime plutôt
      pied-levé`,
    question: `quel quelle quels quelles quoi que qu quand où qui comment pourquoi combien est-ce est-il
      est-elle sont-ils sont-elles fait-il fera-t-il va-t-il y-a-t-il dois-je état`,
    opener: '',
    tell: 'dis dites dire raconte racontez raconter lis lisez montre sais savoir vérifie cherche entendre',
    copula: 'est sont était suis sommes ai jai fait fera cest reste se s va',
    iAm: 'suis',
    still: 'toujours déjà encore',
    past: 'elle elles ils',
    finite: 'monte remonte baisse descend lève augmente diminue ouvre ferme marche chauffe joue',
    polite: `s-il-te-plaît s-il-vous-plaît sil-te-plaît sil-vous-plaît stp svp peux pouvez pourrais pourriez
      veuillez veux-tu est-ce-que-tu-peux est-ce-que-vous-pouvez`,

    article: 'le la les l un une mon ma mes ton ta ce cet cette ces',
    of: 'de du des d',
    to: 'à au aux sur vers jusqu en',
    by: 'de',
    at: '',
    in: 'dans',
    for: 'pour pendant',
    and: 'et puis aussi ensuite',
    because: 'parce-que car pour-que pour-lire pour-dormir',
    but: 'mais',
    subject: 'je j',
    therefore: 'alors donc',
    aside: 'essaie essayez aide-moi',
    filler: `je j me m moi tu te t vous nous il elle c ça cela y maintenant tout-de-suite merci
      merci-beaucoup bonjour salut ok oui très juste à-nouveau autre niveau couleur principale grande
      actuel actuelle avec bon bonne bonne-nuit bien assistant alexa er`,

    news: 'actualités actualité actus infos info informations nouvelles journal titres',
    newsHint: 'se-passe de-neuf politique élections monde',
    weather: 'météo temps prévisions',
    weatherHint: `pleut pleuvoir pleuvra pluie neige neiger soleil beau nuageux vent orage brouillard
      parapluie manteau veste humidité`,
    outside: 'dehors extérieur',
    story: 'histoire histoires conte récit',
    fact: 'anecdote étonnant intéressant un-fait',
    joke: 'blague blagues plaisanterie devinette drôle rire histoire-drôle',
    errand:
      'mail courriel message liste courses achète acheter commande réserve train bus vol taxi trafic recette prix ajoute jeu',

    clock: 'heure as-l-heure avez-l-heure',
    date: 'date jour mois année jour-de-la-semaine tombe le-combien',
    today: 'aujourd-hui aujourdhui',
    tomorrow: 'demain',
    yesterday: 'hier',
    timer: 'minuteur minuteurs minuterie chrono compte-à-rebours timer',
    reminder:
      'rappelle rappelez rappeler rappel rappels préviens-moi alarme alarmes réveil réveille-moi réveillez-moi',
    cancel: 'annule annulez annuler supprime supprimer efface oublie',
    remaining: 'reste restant combien-de-temps',
    repeating: 'chaque quotidien tous-les-jours toutes-les-heures',
    seconds: 'seconde secondes sec',
    minutes: 'minute minutes min mn',
    hours: 'heure heures h',
    days: 'jour jours',
    quarter: 'quart',
    oClock: 'heure heures h',
    clockPast: 'et',
    clockTo: 'moins',
    am: 'matin',
    pm: 'après-midi soir nuit',
    noon: 'midi',
    midnight: 'minuit',
  },
  counted: {
    units: `zéro un/une deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze
      seize dix-sept dix-huit dix-neuf`,
    tens: 'vingt trente quarante cinquante soixante septante quatre-vingt/quatre-vingts nonante cent',
    weekdays: 'dimanche lundi mardi mercredi jeudi vendredi samedi',
    feasts: 'noël réveillon nouvel-an/jour-de-l-an saint-sylvestre halloween saint-valentin',
    months: 'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  },
  joinNumber: (ten, unit) => [`${ten}-${unit}`, `${ten}-et-${unit}`],
}
