import { helpers, openers, pronouns, start } from './tables/core'
import { describing, opinions, shapes } from './tables/describing'
import { food, fruit, meals } from './tables/food'
import { body, care, doctor, feelings } from './tables/health'
import { clothes, devices, home, household, washing } from './tables/home-life'
import { linking, little, when } from './tables/little-words'
import { ideas, things } from './tables/nouns'
import { calendar, numbers, shopping, time } from './tables/numbers'
import { play, school, sport } from './tables/pastimes'
import { adults, safety } from './tables/safety'
import { chat, faith, jobs, people } from './tables/social'
import { actions, doing } from './tables/verbs'
import { animals, nature, places, travel } from './tables/world'

type PageSource = [table: string, heading: string]

export const START: PageSource = [
  start,
  'start | little | Core words | Palabras básicas | Mots de base | Kernwörter',
]

export const TOPICS_HEADING = 'topics | little | Topics | Temas | Thèmes | Themen'

/**
 * In the order of the Topics page, so add to the end. A tablet shows 24 tiles at once, and no word
 * may take over four selections. So the first 24 topics hold up to 48 tiles, those with a shortcut
 * up to 72, and the rest up to 24.
 */
export const TOPICS: Record<string, PageSource> = {
  chat: [chat, '💬 | social | Chat | Charla | Discuter | Plaudern'],
  body: [body, '🤕 | urgent | Body and pain | Cuerpo y dolor | Corps et douleur | Körper, Schmerz'],
  care: [
    care,
    'sit-up | urgent | Care and position | Cuidado y postura | Soins et position | Pflege, Lagerung',
  ],
  feelings: [feelings, '😊 | describing | Feelings | Emociones | Émotions | Gefühle'],
  people: [people, '👨‍👩‍👧‍👦 | person | People | Personas | Personnes | Leute'],
  food: [food, '🍎 | thing | Food | Comida | Repas | Essen'],
  home: [home, '🏠 | thing | At home | En casa | Chez moi | Daheim'],
  school: [school, '🎒 | thing | School | Colegio | École | Schule'],
  play: [play, '🧸 | thing | Play | Juegos | Jeux | Spielen'],
  places: [places, '🗺️ | thing | Places | Lugares | Lieux | Orte'],
  clothes: [clothes, '👕 | thing | Clothes | Ropa | Vêtements | Kleidung'],
  animals: [animals, '🐕 | thing | Animals | Animales | Animaux | Tiere'],
  actions: [actions, '🏃 | action | Actions | Acciones | Actions | Verben'],
  describing: [describing, '🌈 | describing | Describing | Cómo es | Décrire | Wie es ist'],
  time: [time, '🌦️ | describing | Time, weather | Tiempo | Temps | Zeit, Wetter'],
  little: [little, 'and | little | Little words | Palabras cortas | Petits mots | Kleine Wörter'],
  safety: [
    safety,
    '🆘 | urgent | Safety, consent | Protección | Sécurité, accord | Schutz, Grenzen',
  ],
  doctor: [doctor, '🩺 | urgent | Health | Salud | Santé | Gesundheit'],
  meals: [meals, '🍔 | thing | More food | Más comida | Plats | Gerichte'],
  fruit: [fruit, '🍇 | thing | Fruit and veg | Fruta y verdura | Fruits, légumes | Obst, Gemüse'],
  household: [household, '🧹 | thing | Household | Hogar | Ménage | Haushalt'],
  washing: [washing, '🪥 | thing | Washing | Aseo | Hygiène | Waschen'],
  calendar: [calendar, '📅 | thing | Calendar | Calendario | Calendrier | Kalender'],
  numbers: [numbers, '🔢 | describing | Numbers | Números | Nombres | Zahlen'],
  pronouns: [pronouns, 'page-pronouns | person | Who, whose | Quién | Qui, à qui | Wer, wessen'],
  openers: [openers, 'page-openers | person | Openers | Inicios | Débuts | Anfänge'],
  helpers: [helpers, 'page-helpers | action | Was, will | Era, voy a | Était, vais | War, werde'],
  doing: [doing, 'page-doing | action | See, say | Ver, decir | Voir, dire | Sehen, sagen'],
  linking: [linking, 'page-linking | little | Links | Enlaces | Liens | Von, wenn'],
  when: [when, 'page-when | describing | When, how | Cuándo, cómo | Quand | Wann, wie'],
  opinions: [
    opinions,
    'page-opinions | describing | Much, nice | Mucho, mejor | Autre, mieux | Viel, nett',
  ],
  things: [things, 'page-things | thing | Things | Cosas | Choses | Dinge'],
  ideas: [ideas, '💡 | thing | Ideas | Ideas | Idées | Ideen'],
  nature: [nature, '🌳 | thing | Nature | Naturaleza | Nature | Natur'],
  travel: [travel, '🚌 | thing | Travel | Viajes | Voyages | Unterwegs'],
  sport: [sport, '⚽ | thing | Sport | Deporte | Sport | Sport'],
  devices: [devices, '💻 | thing | Technology | Tecnología | Techno | Technik'],
  shopping: [shopping, '💰 | thing | Money | Dinero | Argent | Geld'],
  jobs: [jobs, '🧑‍🚒 | person | Jobs | Oficios | Métiers | Berufe'],
  shapes: [shapes, '🔺 | describing | Shape, size | Formas | Formes | Formen'],
  adults: [adults, '💑 | social | Adult life | Vida adulta | Vie d’adulte | Erwachsene'],
  faith: [faith, '🕯️ | social | Feasts, faith | Fiestas y fe | Fêtes et foi | Feste, Glaube'],
}
