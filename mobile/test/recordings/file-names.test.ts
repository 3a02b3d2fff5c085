import { expect, test } from 'vitest'
import { createNameReader } from '@/lib/recordings/file-names'

const read = (names, known = [], language = 'en') =>
  names.map(createNameReader(names, language, known))

test.each([
  'I love you.wav',
  'I love you.WAV',
  'I love you.wav.mp3',
  ' I  love you .m4a',
  'I_love_you.wav',
  'I-love-you.wav',
  'I.love.you.wav',
  'I%20love%20you.wav',
  'ILoveYou.wav',
  '007 I love you.wav',
  '007_I_love_you.wav',
  '007-I-love-you.wav',
  '12. I love you.wav',
  '12 - I love you.wav',
  'I love you (2).wav',
  'I love you - Copy (2).wav',
  'I_love_you_take2.wav',
  'I_love_you_01.wav',
  '2026-03-01 I love you.wav',
  'I love you_20260301_101500.wav',
  'Family/Evening/I love you.wav',
])('"%s" says "I love you"', (name) => {
  expect(read([name])[0].toLowerCase()).toBe('i love you')
})

test.each([
  '2 sugars please',
  '1.5 litres',
  'Channel 4',
  'I need a copy',
  'I usually take 2',
  'My mother-in-law',
  'That is final',
  '100% sure',
  'Sound',
  'Dr. Khan is here',
])('"%s" is kept whole', (words) => {
  expect(read([`${words}.wav`])).toEqual([words])
})

test.each([
  'New Recording 12.m4a',
  'REC0001.WAV',
  'ZOOM0004.WAV',
  'Track 01.mp3',
  'audio_3.wav',
  '0042.wav',
  '20260301_101500.m4a',
  'AUD-20260301-WA0001.m4a',
  'Neue Aufnahme 3.m4a',
  '3f2504e0-4f89-11d3-9a0c-0305e82c3301.wav',
])('"%s" holds no words', (name) => {
  expect(read([name])).toEqual([''])
})

test('the other files tell a number that counts from one that is said', () => {
  expect(read(['1 Yes.wav', '2 No.wav', '3 Thank you.wav'])).toEqual(['Yes', 'No', 'Thank you'])
  const times = ['5 minutes', '10 minutes', '20 minutes']
  expect(read(times)).toEqual(times)
  expect(read(['Hello.wav', 'Hello 2.wav', 'Hello copy.wav'])).toEqual(['Hello', 'Hello', 'Hello'])
})

test('a name gets back the marks that a file name lost', () => {
  expect(read(['I_don_t_know', 'I_m_cold', 'vitamin_d'])).toEqual([
    "I don't know",
    "I'm cold",
    'vitamin d',
  ])
  expect(read(['je_t_aime', 'j_ai_soif'], [], 'fr')).toEqual(["je t'aime", "j'ai soif"])
  const known = ['¿Cómo estás?', 'Sí', 'We’ll']
  expect(read(['COMO ESTAS.wav', 'si.wav', 'well.wav', 'si\u0301.wav'], known)).toEqual([
    '¿Cómo estás?',
    'si',
    'well',
    'Sí',
  ])
})
