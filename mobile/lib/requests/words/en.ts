import type { Vocabulary } from './meanings'

export const en: Vocabulary = {
  words: {
    light: `light lights lighting lite lites bulb bulbs illumination lightbulb lightbulbs
      lightings`,
    lamp: 'lamp lamps lantern',
    fan: 'fan fans',
    tv: 'tv tvs t-v telly tele television',
    speaker: 'speaker speakers loudspeaker stereo hifi hi-fi',
    radio: 'radio',
    blind: 'blind blinds shade shades shutter shutters',
    curtain: 'curtain curtains drapes',
    thermostat: 'thermostat heating central-heating heat',
    heater: 'heater heaters radiator radiators',
    plug: 'plug plugs socket sockets outlet outlets switches',
    bed: 'bed beds',
    kettle: 'kettle',
    airConditioner: 'ac a-c aircon air-con air-conditioner air-conditioning',
    barrier: 'door doors gate lock locks unlock siren burglar-alarm disarm',
    plural: `lights lighting lites bulbs lamps fans tvs speakers blinds shades shutters curtains drapes
      heaters radiators plugs sockets outlets switches both`,

    bedroom: 'bedroom bed-room',
    kitchen: 'kitchen',
    livingRoom: 'living-room livingroom lounge sitting-room front-room',
    bathroom: 'bathroom bath-room washroom restroom',
    hall: 'hall hallway corridor',
    office: 'office study',
    diningRoom: 'dining-room',
    garden: 'garden yard backyard',
    garage: 'garage',
    bedside: 'bedside bed-side nightstand by-the-bed by-my-bed',
    ceiling: 'ceiling overhead',
    table: 'table desk',
    window: 'window windows',
    left: 'left',
    right: 'right',
    here: 'here room area inside indoors nearest nearby',
    all: 'all every everything everywhere house home whole entire apartment',

    brightness: `brightness bright brighter brighten brightest dim dimmer dimmest dimmed dark darker
      darken lighter lighten intensity gloomy cant-see cannot-see blinding luminosity glare dimming
      brightening fade too-dim not-bright-enough isnt-bright-enough hard-to-see can-barely-see
      can-hardly-see not-enough-light darkness luminance brilliance dull duller dimly brightly`,
    speed: 'speed fast faster fastest slow slower slowest quicker',
    volume: `volume vol sound audio loud louder loudly loudest loudness quiet quieter quietly
      quieten noisy noise speak talk voice cant-hear cannot-hear volumes blast deafening
      not-loud-enough isnt-loud-enough hard-to-hear can-barely-hear can-hardly-hear trouble-hearing
      keep-quiet keep-it-down pipe-down whisper peace-and-quiet racket sounds talking speaking shout
      crank-it-up blast-it add-volume`,
    temperature: `temperature temp warm warmer hot hotter cold colder cool cooler chilly freezing
      boiling temperatures`,
    channel: 'channel channels ch station watch',
    music: 'music song songs track tune media player playback programme program film movie video',
    swing: 'swing swinging oscillate oscillating oscillation rotate',

    start: 'start activate enable run launch trigger execute illuminate boil fire-up power-up',
    on: 'on',
    off: `off deactivate disable kill cut extinguish shutdown shut-down power-down cease finished
      douse blackout disconnect unplug terminate switchoff turnoff shutoff`,
    maybeOff: 'of out',
    open: 'open opened',
    close: 'close closed shut',
    toggle: 'toggle',
    play: 'play playing resume unpause continue carry-on',
    pause: 'pause paused freeze',
    stop: 'stop stopp halt',
    mute: `mute muted silence silent hush shush shut-up shh shhh stop-talking stop-speaking
      stop-making-noise`,
    unmute: 'unmute un-mute unmuted',
    next: 'next skip forward',
    previous: 'previous prev last',
    up: `up right-up raise rise increase higher lift elevate boost amplify crank brighter brighten
      lighter lighten louder faster quicker stronger warmer hotter upwards sit-up sit-me-up
      prop-me-up sit-upright enhance heighten intensify increased raised brightened increasing
      raising brightening double amp-up magnify improve shout add-more add-some crank-it-up blast-it
      add-volume try-brightening`,
    down: `down right-down lower decrease reduce lessen drop dim dimmer dimmed darker darken quieter
      quieten softer soften slower weaker cooler colder downwards lie-down lay-down lie-me-down
      lay-me-down lie-back recline diminish attenuate fade lowered reduced decreased dimming
      lowering reducing decreasing cut-down cut-back keep-quiet keep-it-down pipe-down whisper
      peace-and-quiet dull duller subdue weaken lowers try-dimming`,
    more: 'more extra further softer add-more',
    less: 'less fewer not-so not-as',
    high: `high bright loud loudly noisy fast strong warm hot boiling blinding too-much deafening
      brightly harsh`,
    low: `low dark gloomy quiet quietly soft softly slow weak cold cool chilly freezing cant-see
      cannot-see cant-hear cannot-hear too-dim not-bright-enough isnt-bright-enough hard-to-see
      can-barely-see can-hardly-see not-enough-light not-loud-enough isnt-loud-enough hard-to-hear
      can-barely-hear can-hardly-hear trouble-hearing darkness dimly`,
    too: `too too-much cant-see cannot-see cant-hear cannot-hear noisy blinding deafening too-dim
      not-bright-enough isnt-bright-enough hard-to-see can-barely-see can-hardly-see
      not-enough-light not-loud-enough isnt-loud-enough hard-to-hear can-barely-hear can-hardly-hear
      trouble-hearing`,
    most: `right-up right-down max maximum maximise maximize full fully highest brightest loudest fastest completely
      all-the-way`,
    least: 'min minimum minimise minimize lowest dimmest slowest',
    half: 'half halfway half-way medium middle',
    bit: 'bit little slightly touch tad notch step steps somewhat notches bits tiny',
    lot: 'lot lots much way',
    percent: 'percent per-cent pct percentage',
    degrees: 'degree degrees celsius fahrenheit kelvin c f k',
    set: `turn switch set put make change adjust move bring flip power pull roll tune go flick speak
      talk take bump pump jack kick ramp tone dial knock say repeat turning switching modify alter
      talking speaking hit amp convert try-turning`,
    want: `want wanna need would-like d-like id-like give get watch listen hear can-i-have
      could-i-have may-i-have let-there-be needs wish prefer would-prefer would-love require
      could-use`,
    press: 'press push button arrow key',
    ok: 'ok okay select enter',
    back: 'back return exit',
    menu: 'menu home home-screen',
    scene: 'scene script routine mode',

    warm_white: 'warm-white soft-white candlelight',
    white: 'white',
    cool_white: 'cool-white cold-white daylight',
    red: 'red',
    orange: 'orange amber brown',
    yellow: 'yellow gold',
    green: 'green',
    turquoise: 'turquoise cyan teal',
    blue: 'blue',
    purple: 'purple violet lilac',
    pink: 'pink magenta',

    head: `head headrest head-rest backrest back-rest my-back the-back bed-back sit-up sit-me-up
      prop-me-up sit-upright lie-down lay-down lie-me-down lay-me-down lie-back recline`,
    feet: 'feet foot footrest foot-rest leg legs knees',
    end: 'end part section side top bottom',
    flat: 'flat flatten lie-flat lay-me-flat',
    distress: `hurt hurts hurting pain painful ow ouch ah argh help wait enough stuck trapped quick
      quickly emergency scared dizzy whoa moving far`,

    negation: `no not dont never cant cannot wont didnt doesnt isnt arent wasnt shouldnt mustnt couldnt
      wouldnt havent nothing none neither nor without except apart-from other-than instead avoid
      dnt nt nope nevermind`,
    no: 'no nope',
    later: `later soon after afterwards before until till when whenever while if unless once
      eventually shortly sometime bedtime night sunset sunrise moment week weekend always`,
    doubt: `maybe perhaps or might keep leave not-so not-as twice times nice good fine perfect was
      were mean meant rather oops get-up get-me-up get-down get-me-down make-it-up i-ll`,
    question: `what whats when whens where wheres who whos why how hows which whether did does
      should shall do-i do-you do-we have-i have-you will-it will-i will-we will-the will-there am-i
      is-it is-there can-the wonder status state remind-me-what how-late`,
    opener: 'is are was were has isnt arent any anything',
    tell: `tell show read check know find search look-up explain describe display inform announce
      say-the`,
    copula:
      'is are was were am im i-m its it-s thats that-s feel feels feeling seems getting has been',
    iAm: 'am im i-m',
    still: 'still already',
    past: `turned switched went goes going came comes turning switching increased raised brightened
      lowered reduced decreased increasing raising brightening dimming lowering reducing decreasing
      he she they heard lost`,
    finite: '',
    polite: `please pls plz kindly can-you could-you would-you will-you can-u can-we could-we can-i
      could-i may-i can-i-have could-i-have may-i-have would-you-mind is-it-possible
      would-it-be-possible if-possible if-you-can if-you-could if-you-would do-you-mind are-you-able
      do-you-think-you-could be-so-kind do-me-a-favour do-me-a-favor how-about
      i-d-appreciate-it-if-you it-would-be-great-if-you it-would-be-nice-if-you`,

    article: 'the a an my our your this that these those some one s',
    of: 'of',
    to: 'to into onto',
    by: 'by',
    at: 'at',
    in: 'in next-to near beside',
    for: 'for',
    and: 'and then also plus as-well-as',
    because: `because since so-that so-i so-we as-i to-read to-sleep for-reading time-for-bed cause
      cos`,
    but: 'but',
    subject: 'i im i-m its it-s',
    therefore: 'so',
    aside: `should-be must-be try help-me yourself stay strength capacity glow shine operating
      arrange`,
    filler: `i me us we you u it them d ll be do have lets let now right-now right-away immediately
      just again thanks thank-you thanks-a-lot thank-you-very-much thx cheers hi hey hello ok okay
      oh uh um yes so very really quite only main big level levels setting settings colour color
      current currently good good-night goodnight good-morning nice as-well there with from about
      another assistant computer glancewell alexa siri google cortana echo olly pda st nd rd th new
      smart be-like look-like actual exact exactly go-ahead even possible as system device output
      amount point points present local correct precise dear buddy well kinda kind-of pretty overall
      happen-to-be yet`,

    news: `news headline headlines top-stories top-story newspaper bulletin current-events
      current-affairs breaking-stories`,
    newsHint: `happening happened going-on updates update-me the-latest-on trending breaking
      election elections politics political economy economic articles whats-new what-s-new
      world-events latest update recent developments report reports article stories highlights polls
      government president parliament minister war scandal scores sports world bbc cnn npr reuters
      catch-me-up anything-new did-i-miss front-page briefing brief-me analysts policies policy`,
    weather: `weather forecast weather-like climate forecasts chance-of-rain chance-of-snow
      conditions-outside the-high-today the-low-tonight how-many-degrees`,
    weatherHint: `rain raining rainy rains snow snowing snowy sunny sun sunshine cloudy clouds
      wind windy storm storms stormy thunder fog foggy frost icy hail humid humidity showers
      umbrella raincoat sunscreen sunglasses coat jacket jumper sweater gloves scarf hat shorts
      boots i-wear drizzle drizzling downpour precipitation rainfall snowfall sleet blizzard
      thunderstorm thunderstorms lightning hurricane tornado heatwave overcast breeze breezy winds
      sky skies muggy wet dry shovel sandals sunblock wellies mittens layers highs lows nice-out
      nice-day be-nice i-dress`,
    outside: 'outside outdoors out-there like-outside out',
    story: 'story stories tale fairy-tale bedtime-story',
    fact: 'fact facts trivia fun-fact interesting',
    joke: `joke jokes pun riddle funny laugh giggle cheer-me-up amuse humour humor puns riddles gag
      hilarious humorous amusing knock-knock one-liner make-me-smile entertain-me something-silly
      make-me-happy`,
    errand: `email emails mail inbox tweet tweets twitter facebook instagram social post text
      message messages contact contacts list lists order buy purchase book ticket tickets train
      trains bus flight flights taxi cab uber traffic route recipe recipes cook stock stocks shares
      market price restaurant shop store add pick-up set-up make-up event events sign-up log-on
      log-off take-out takeout game make-the-bed make-my-bed`,

    clock: 'time clock hour how-late clock-say',
    date: 'date day month year day-of-the-week day-of-week weekday fall falls',
    today: 'today todays tonight',
    tomorrow: 'tomorrow tomorrows tmrw',
    yesterday: 'yesterday',
    timer: 'timer timers countdown count-down',
    reminder: 'remind reminder reminders alarm alarms wake-me wake-me-up dont-let-me-forget',
    cancel: 'cancel delete remove clear forget',
    remaining: 'left remaining remains long',
    repeating: 'every each daily everyday hourly weekly',
    seconds: 'second seconds sec secs',
    minutes: 'minute minutes min mins m',
    hours: 'hour hours hr hrs h',
    days: 'day days',
    quarter: 'quarter',
    oClock: 'o-clock oclock',
    clockPast: 'past',
    clockTo: 'to',
    am: 'am a-m morning',
    pm: 'pm p-m afternoon evening tonight night',
    noon: 'noon midday',
    midnight: 'midnight',
  },
  counted: {
    units: `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
      fifteen sixteen seventeen eighteen nineteen`,
    tens: 'twenty thirty forty fifty sixty seventy eighty ninety hundred/one-hundred',
    weekdays: 'sunday monday tuesday wednesday thursday friday saturday',
    feasts:
      'christmas/christmas-day/xmas christmas-eve new-year/new-years/new-year-s new-years-eve/new-year-s-eve halloween valentines/valentine-s',
    months: `january/jan february/feb march april may june july august/aug september/sept october/oct
      november/nov december/dec`,
  },
  joinNumber: (ten, unit) => [`${ten}-${unit}`],
}
