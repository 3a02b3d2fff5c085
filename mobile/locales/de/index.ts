import access from './access.json'
import answers from './answers.json'
import assistant from './assistant.json'
import backup from './backup.json'
import comfort from './comfort.json'
import common from './common.json'
import devices from './devices.json'
import eyes from './eyes.json'
import favourites from './favourites.json'
import home from './home.json'
import intercom from './intercom.json'
import lock from './lock.json'
import notes from './notes.json'
import plan from './plan.json'
import prediction from './prediction.json'
import requests from './requests.json'
import settings from './settings.json'
import setup from './setup.json'
import speak from './speak.json'
import support from './support.json'
import symbols from './symbols.json'
import tracking from './tracking.json'
import voice from './voice.json'

export const de = {
  access,
  answers,
  assistant,
  backup,
  comfort,
  common,
  devices,
  eyes,
  favourites,
  home,
  intercom,
  lock,
  notes,
  plan,
  prediction,
  requests,
  settings,
  setup,
  speak,
  support,
  symbols,
  tracking,
  voice,
}
