import type { Vocabulary } from './meanings'

export const es: Vocabulary = {
  words: {
    light: 'luz luces iluminación bombilla bombillas foco focos',
    lamp: 'lámpara lámparas lamparita flexo',
    fan: 'ventilador ventiladores abanico',
    tv: 'tv tele televisión televisor',
    speaker: 'altavoz altavoces parlante parlantes bocina bocinas estéreo',
    radio: 'radio',
    blind: 'persiana persianas estor estores',
    curtain: 'cortina cortinas',
    thermostat: 'termostato calefacción',
    heater: 'calefactor estufa radiador radiadores',
    plug: 'enchufe enchufes interruptor interruptores',
    bed: 'cama camas',
    kettle: 'hervidor tetera pava',
    airConditioner: 'aire aire-acondicionado',
    barrier: 'puerta puertas portón verja cerradura cerrojo desbloquea sirena',
    plural: `luces iluminación bombillas focos lámparas ventiladores altavoces parlantes bocinas
      persianas estores cortinas radiadores enchufes interruptores ambas ambos`,

    bedroom: 'dormitorio habitación cuarto recámara alcoba',
    kitchen: 'cocina',
    livingRoom: 'salón sala sala-de-estar cuarto-de-estar',
    bathroom: 'baño cuarto-de-baño aseo',
    hall: 'pasillo recibidor entrada',
    office: 'despacho oficina estudio',
    diningRoom: 'comedor',
    garden: 'jardín patio',
    garage: 'garaje cochera',
    bedside: 'mesilla mesita mesita-de-noche mesilla-de-noche velador',
    ceiling: 'techo',
    table: 'mesa escritorio',
    window: 'ventana ventanas',
    left: 'izquierda izquierdo',
    right: 'derecha derecho',
    here: 'aquí acá dentro mi-habitación mi-cuarto esta-habitación este-cuarto',
    all: 'todo toda todos todas casa apágalo-todo',

    brightness: `brillo luminosidad intensidad brillante clara claro oscuro oscura oscuras tenue atenúa
      atenuar oscurece aclara ilumina no-veo no-veo-nada`,
    speed: 'velocidad rápido rápida deprisa lento lenta despacio acelera',
    volume: `volumen sonido audio voz ruido ruidoso bajito habla no-oigo no-se-oye no-oigo-nada
      hable`,
    temperature: 'temperatura calor caliente cálida cálido frío fría fresco calienta enfría',
    channel: 'canal canales cadena emisora ver',
    music: 'música canción pista tema reproductor reproducción programa película vídeo',
    swing: 'oscila oscilar oscilación giro girar',

    start: `enciende enciéndeme enciéndela enciéndelo encienda enciendas enciendes encender encenderme
      prende prenda prender préndela activa active activar ejecuta ejecutar inicia iniciar arranca
      conecta conectar lanza en-marcha`,
    on: 'on encendida encendido encendidas encendidos prendida prendido',
    off: `off apaga apágame apágala apágalo apágalas apague apagues apagas apagar apagada apagado
      apagadas apagados desactiva desactivar desconecta desconectar quita quitar corta fuera
      apágalo-todo`,
    maybeOff: '',
    open: 'abre ábreme ábrela abra abras abres abrir abierta abierto abiertas descorre',
    close: 'cierra ciérrame ciérrala cierre cierres cierras cerrar cerrada cerrado cerradas',
    toggle: 'alterna alternar',
    play: 'play reproduce reproducir reanuda reanudar continúa continuar sigue toca',
    pause: 'pausa pausar pause',
    stop: 'stop para parar pare parad paren párala páralo párate deten detén detener detente detenla detenlo detenga alto basta',
    mute: 'silencia silenciar silencio mute mutea calla sin-sonido cállate',
    unmute: 'desmutea desilencia con-sonido',
    next: 'siguiente próxima próximo salta pasa',
    previous: 'anterior previa',
    up: `sube súbeme súbela súbelo súbele suba subas subes subir subirme levanta levántame levante
      levantes levantar eleva elevar aumenta aumente aumentar incrementa arriba para-arriba más-alto más-alta
      aclara ilumina acelera calienta siéntame sentarme incorpórame incorporarme`,
    down: `baja bájame bájala bájalo bájale baje bajes bajas bajar bajarme reduce reducir disminuye
      disminuir abajo para-abajo menos-alto más-bajo más-baja atenúa atenuar oscurece enfría túmbame tumbarme
      acuéstame acostarme recuéstame`,
    more: 'más más-alto más-bajo',
    less: 'menos menos-alto no-tan no-tan-alto',
    high: `alta fuerte brillante clara claro rápido rápida deprisa calor caliente cálida cálido
      ruidoso muy-alto demasiado-alto volumen-alto no-tan-alto demasiado demasiada hay-demasiada
      hay-demasiado hay-mucha hay-mucho`,
    low: `bajo bajito suave flojo tenue oscuro oscura oscuras lento lenta despacio frío fría fresco
      muy-baja demasiado-baja no-veo no-veo-nada no-oigo no-se-oye no-oigo-nada hay-poca hay-poco`,
    too: `demasiado demasiada muy-alto demasiado-alto muy-baja demasiado-baja ruidoso no-veo
      no-veo-nada no-oigo no-se-oye no-oigo-nada hay-demasiada hay-demasiado hay-mucha hay-mucho
      hay-poca hay-poco`,
    most: 'máximo máxima max tope del-todo completamente',
    least: 'mínimo mínima min',
    half: 'mitad medio media',
    bit: 'poco poquito pelín algo paso',
    lot: 'mucho mucha bastante',
    percent: 'por-ciento porciento',
    degrees: 'grado grados kelvin',
    set: `pon ponme ponla ponlo ponga pongas pones poner ajusta ajustar cambia cambiar mueve haz
      fija establece dale habla hable hablar`,
    want: 'pon ponme ponla ponlo ponga pongas pones poner quiero quiero-que quisiera necesito me-gustaría dame ver escuchar',
    press: 'pulsa pulsar presiona botón flecha tecla',
    ok: 'ok aceptar selecciona',
    back: 'atrás volver vuelve',
    menu: 'menú inicio',
    scene: 'escena script rutina modo',

    warm_white: 'blanco-cálido blanca-cálida',
    white: 'blanco blanca blancas',
    cool_white: 'blanco-frío blanca-fría',
    red: 'rojo roja rojas',
    orange: 'naranja marrón',
    yellow: 'amarillo amarilla amarillas',
    green: 'verde verdes',
    turquoise: 'turquesa cian',
    blue: 'azul azules',
    purple: 'morado morada violeta lila púrpura',
    pink: 'rosa rosado rosada',

    head: `cabecero cabecera cabeza respaldo espalda head siéntame sentarme incorpórame incorporarme
      túmbame tumbarme acuéstame acostarme recuéstame`,
    feet: 'pies pie piecero pierna piernas rodillas foot feet',
    end: 'extremo parte lado final',
    flat: 'plana plano horizontal',
    distress:
      'duele duelen dolor daño hace-daño ay ayuda socorro espera esperar suficiente miedo atrapado atrapada',

    negation:
      'no nunca jamás nada ningún ninguna ninguno ni tampoco sin excepto salvo evita menos-la menos-el',
    no: 'no',
    later:
      'luego después más-tarde antes cuando si mientras hasta-que hasta-las rato momento pronto siempre semana',
    doubt:
      'quizá quizás tal-vez o deja dejar mantén no-tan no-tan-alto veces bien estaba gusta digo',
    question: `qué cuál cuáles cuándo dónde quién cómo por-qué cuánto cuánta cuántos cuántas estado
      debo va-a necesito-paraguas`,
    opener: 'hay',
    tell: `dime di decir decirme cuenta cuéntame contar contarme lee léeme muestra sabes saber
      comprueba mira busca oír dices tienes-hora`,
    copula:
      'es son está están estoy estamos estaba tengo hace hará siento sigue-encendida se ha han he',
    iAm: 'estoy',
    still: 'todavía aún',
    past: 'encendió subió ella ellas ellos',
    finite: 'sube baja levanta abre cierra',
    polite: 'por-favor porfa porfavor puedes podés puede podría podrías te-importa te-importaría',

    article: 'el la los las un una unos unas mi mis tu este esta ese esa',
    of: 'de del',
    to: 'a al hasta hacia',
    by: 'por',
    at: 'a-las para-las',
    in: 'en dentro-de',
    for: 'para durante',
    and: 'y e también además y-luego',
    because: 'porque para-que ya-que que-me-voy que-voy para-leer para-dormir',
    but: 'pero',
    subject: 'yo voy me-voy',
    therefore: 'así-que',
    aside: 'intenta ayúdame',
    filler: `yo me te le lo nos tú esto eso ya ahora ahora-mismo mismo gracias muchas-gracias hola oye
      vale ok muy tan solo otra-vez de-nuevo otro otra nivel color principal actual con sobre
      buen bueno buena buenas-noches buenos-días asistente alexa`,

    news: 'noticias noticia titulares noticiero telediario informativo actualidad',
    newsHint: 'pasando ha-pasado novedades política elecciones mundo',
    weather: 'tiempo clima pronóstico previsión',
    weatherHint: `llueve llover lloverá lloviendo lluvia nieva nevar nevará nieve sol soleado
      nublado viento tormenta niebla paraguas abrigo chaqueta humedad necesito-paraguas`,
    outside: 'fuera de-fuera afuera calle exterior',
    story: 'historia historias cuento cuentos relato',
    fact: 'dato curiosidad curioso interesante',
    joke: 'chiste chistes broma gracioso reír hazme-reír',
    errand:
      'correo email mensaje lista compra comprar pide pedir reserva tren autobús vuelo taxi tráfico receta precio añade juego',

    clock: 'hora horas tienes-hora',
    date: 'fecha día mes año día-de-la-semana cae a-cuántos',
    today: 'hoy',
    tomorrow: 'mañana',
    yesterday: 'ayer',
    timer: 'temporizador temporizadores cronómetro cuenta-atrás timer',
    reminder:
      'recuérdame recordarme recuerda recordatorio recordatorios avísame avisarme alarma alarmas despiértame',
    cancel: 'cancela cancelar borra borrar elimina anula olvida',
    remaining: 'queda quedan falta faltan cuánto-tiempo',
    repeating: 'cada diario diariamente todos-los-días',
    seconds: 'segundo segundos seg',
    minutes: 'minuto minutos min',
    hours: 'hora horas h',
    days: 'día días',
    quarter: 'cuarto',
    oClock: 'en-punto',
    clockPast: 'y',
    clockTo: 'menos',
    am: 'am de-la-mañana por-la-mañana madrugada',
    pm: 'pm tarde noche por-la-tarde por-la-noche',
    noon: 'mediodía',
    midnight: 'medianoche',
  },
  counted: {
    units: `cero uno/un/una dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce
      quince dieciséis diecisiete dieciocho diecinueve`,
    tens: 'veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa cien',
    weekdays: 'domingo lunes martes miércoles jueves viernes sábado',
    feasts: 'navidad nochebuena año-nuevo nochevieja halloween san-valentín',
    months:
      'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  },
  joinNumber: (ten, unit) => [ten === 'veinte' ? `veinti${unit}` : `${ten}-y-${unit}`],
}
